import { fireEvent, render, screen } from "@testing-library/react-native";
import { CameraView } from "expo-camera";
import { scanner } from "./scanner";

const renderCamera = (props) => {
  render(<scanner.QrCamera isTorchOn={false} onScan={jest.fn()} onError={jest.fn()} {...props} />);
  return screen.UNSAFE_getByType(CameraView);
};

test("a detected QR code is reported as its payload", () => {
  const onScan = jest.fn();

  fireEvent(renderCamera({ onScan }), "barcodeScanned", { type: "qr", data: "reg:1:K7MXP4TR9H" });

  expect(onScan).toHaveBeenCalledWith("reg:1:K7MXP4TR9H");
});

test("isTorchOn enables the torch", () => {
  expect(renderCamera({ isTorchOn: true }).props.enableTorch).toBe(true);
});
