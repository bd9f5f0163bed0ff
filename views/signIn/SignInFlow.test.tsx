import { act, fireEvent, screen } from "expo-router/testing-library";
import { buildEvent, buildUser } from "@/test/builders";
import { FakeApi, buildErrorResponse } from "@/test/fakeApi";
import { renderApp } from "@/test/renderApp";

const createApi = (verifyResponse) =>
  new FakeApi()
    .setResponse("POST /auth/code/request", {})
    .setResponse("POST /auth/code/verify", verifyResponse);

const submitEmail = () => {
  fireEvent.changeText(screen.getByLabelText("Email"), "nikos@example.com");
  fireEvent.press(screen.getByText("Email me a code"));
};

const submitEmailAndCode = async (code = "123456") => {
  submitEmail();
  fireEvent.changeText(await screen.findByLabelText("Sign-in code"), code);
};

test("an unreachable server shows a toast and keeps the email", async () => {
  await renderApp("/", { user: null });

  submitEmail();

  expect(await screen.findByText("Can't reach Enedra")).toBeOnTheScreen();
  expect(screen.getByLabelText("Email")).toHaveDisplayValue("nikos@example.com");
});

test("an expired code shows the server's message", async () => {
  const api = createApi(buildErrorResponse(401, "code_expired", "That code has expired."));
  await renderApp("/", { api, user: null });

  await submitEmailAndCode();

  expect(await screen.findByText("That code has expired.")).toBeOnTheScreen();
});

test("a pasted code is sent without its white space", async () => {
  const api = createApi({ token: "new-token", user: buildUser({ displayName: "" }) });
  await renderApp("/", { api, user: null });

  await submitEmailAndCode(" 123 456\n");

  await screen.findByText("What should we call you?");
  expect(api.listRequests("POST /auth/code/verify")[0].body).toMatchObject({ code: "123456" });
});

test("a digit after a refused code starts a new code", async () => {
  const api = createApi(buildErrorResponse(401, "wrong_code", "That code is wrong."));
  await renderApp("/", { api, user: null });
  await submitEmailAndCode();
  await screen.findByText("That code is wrong.");

  fireEvent.changeText(screen.getByLabelText("Sign-in code"), "1234569");

  expect(screen.getByLabelText("Sign-in code")).toHaveDisplayValue("9");
});

test("a new code can be requested after 30 seconds", async () => {
  const { api } = await renderApp("/", { api: createApi({}), user: null });
  submitEmail();
  await screen.findByText("New code in 30 s");

  await act(() => jest.advanceTimersByTimeAsync(30_000));
  fireEvent.press(screen.getByText("Send a new code"));

  await screen.findByText("A new code is on its way");
  expect(api.listRequests("POST /auth/code/request")).toHaveLength(2);
});

test("the token of a new account goes to the token storage", async () => {
  const api = createApi({ token: "new-token", user: buildUser({ displayName: "" }) });
  const { services } = await renderApp("/", { api, user: null });

  await submitEmailAndCode();

  await screen.findByText("What should we call you?");
  expect(services.tokenStorage.writeToken).toHaveBeenCalledWith("new-token");
});

test("an event link opened while signed out shows the event after sign-in", async () => {
  const api = createApi({ token: "new-token", user: buildUser() });
  api.setResponse("GET /events/{eventId}", buildEvent());
  await renderApp("/events/event-1", { api, user: null });

  await submitEmailAndCode();

  expect(await screen.findByText("Operation Pine Ridge")).toBeOnTheScreen();
});

test("a new password of 37 Greek letters names its length", async () => {
  await renderApp("/password");

  fireEvent.changeText(screen.getByLabelText("New password"), "λ".repeat(37));
  fireEvent.press(screen.getByText("Email me a code"));

  expect(await screen.findByText(/too long: 74 bytes, and the limit is 72/)).toBeOnTheScreen();
});

test("a write refused for an ended session opens sign-in with the email filled in", async () => {
  const api = new FakeApi()
    .setResponse("GET /events/{eventId}", buildEvent())
    .setResponse(
      "POST /events/{eventId}/registrations",
      buildErrorResponse(401, "unauthorized", "Sign in again."),
    );
  await renderApp("/events/event-1", { api });

  fireEvent.press(await screen.findByRole("button", { name: "Register", disabled: false }));

  expect(await screen.findByLabelText("Email")).toHaveDisplayValue("nikos@example.com");
});
