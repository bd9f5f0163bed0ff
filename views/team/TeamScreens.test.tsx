import { fireEvent, screen, waitFor } from "expo-router/testing-library";
import { queryClient } from "@/api/queryClient";
import { FakeApi, buildErrorResponse } from "@/test/fakeApi";
import { renderApp } from "@/test/renderApp";
import { buildTeam } from "@/test/teamBuilders";

describe("team form", () => {
  const renderFilledForm = async () => {
    const api = new FakeApi()
      .setResponse("POST /teams", buildTeam())
      .setResponse("PUT /teams/{teamId}", buildTeam())
      .setResponse("GET /teams/{teamId}", buildTeam());
    const { services } = await renderApp("/teams/new", { api });
    fireEvent.changeText(screen.getByLabelText("Team name"), "Attica Wolves");
    return { api, imagePicker: services.imagePicker };
  };

  const submitWithLogo = async () => {
    fireEvent.press(screen.getByText("Add logo"));
    await screen.findByLabelText("Remove logo");
    fireEvent.press(screen.getByText("Create team"));
  };

  test("editing starts from the server's team and not from a cached one", async () => {
    queryClient.setQueryData(["teams", "team-1"], buildTeam({ name: "Outdated" }), {
      updatedAt: 1,
    });
    const api = new FakeApi().setResponse("GET /teams/{teamId}", buildTeam());

    await renderApp("/teams/team-1/edit", { api });

    expect(await screen.findByLabelText("Team name")).toHaveDisplayValue("Attica Wolves");
  });

  test("with gallery access denied, the team is created without a logo", async () => {
    const { imagePicker } = await renderFilledForm();
    imagePicker.requestPermission.mockResolvedValue("denied");
    fireEvent.press(screen.getByText("Add logo"));
    await screen.findByText(/no access to your photos/);

    fireEvent.press(screen.getByText("Create team"));

    expect(await screen.findByText("1 member · you are the captain")).toBeOnTheScreen();
    expect(imagePicker.uploadImage).not.toHaveBeenCalled();
  });

  test("a failed conversion ends the spinner and keeps the form", async () => {
    const { imagePicker } = await renderFilledForm();
    imagePicker.pickImage.mockRejectedValue(new Error("cannot decode HEIC"));

    fireEvent.press(screen.getByText("Add logo"));

    await screen.findByText(/couldn't read this picture/);
    expect(screen.getByRole("button", { name: "Add logo" })).not.toBeBusy();
    expect(screen.getByLabelText("Team name")).toHaveDisplayValue("Attica Wolves");
  });

  test("an upload shows its progress", async () => {
    const { imagePicker } = await renderFilledForm();
    imagePicker.uploadImage.mockImplementation(
      ({ onProgress }) => new Promise(() => onProgress(0.4)),
    );

    await submitWithLogo();

    expect(await screen.findByText("Uploading… 40%")).toBeOnTheScreen();
  });

  test("a refused logo shows the message of the server and keeps the form", async () => {
    const { imagePicker } = await renderFilledForm();
    const body = JSON.stringify({ code: "image_too_large", message: "Too large." });
    imagePicker.uploadImage.mockResolvedValue({ status: 413, body });

    await submitWithLogo();

    await screen.findByText("The team is saved, but not its logo. Too large.");
    expect(screen.getByLabelText("Team name")).toHaveDisplayValue("Attica Wolves");
  });

  test("saving again after a failed upload creates no second team", async () => {
    const { api, imagePicker } = await renderFilledForm();
    imagePicker.uploadImage
      .mockRejectedValueOnce(new Error("connection lost"))
      .mockResolvedValue({ status: 200, body: JSON.stringify(buildTeam()) });
    await submitWithLogo();

    fireEvent.press(await screen.findByText("Save"));

    await screen.findByText("1 member · you are the captain");
    expect(api.listRequests("POST /teams")).toHaveLength(1);
  });
});

describe("Add by email", () => {
  const submitEmails = async (text, api = new FakeApi()) => {
    await renderApp("/teams/team-1", { api: api.setResponse("GET /teams/{teamId}", buildTeam()) });
    fireEvent.press(await screen.findByText("Add by email"));
    fireEvent.changeText(await screen.findByLabelText("Email addresses"), text);
    fireEvent.press(screen.getByText(/^Send/));
    return api;
  };

  test("invalid addresses are named and nothing is sent", async () => {
    const api = await submitEmails("maria@example, petros@example.com; sofia");

    await screen.findByText("These aren't email addresses: maria@example, sofia");
    expect(api.listRequests("POST /teams/{teamId}/invitations")).toEqual([]);
  });

  test("an address that only the server refuses is named", async () => {
    const refusal = buildErrorResponse(400, "invalid_input", "", {
      fieldErrors: [{ field: "emails.1", message: "" }],
    });

    await submitEmails(
      "maria@example.com petros@example..com",
      new FakeApi().setResponse("POST /teams/{teamId}/invitations", refusal),
    );

    expect(
      await screen.findByText("This isn't an email address: petros@example..com"),
    ).toBeOnTheScreen();
  });
});

test("withdrawing a join request needs a confirmation", async () => {
  const team = buildTeam({ viewerRole: "requester" });
  const api = new FakeApi().setResponse("GET /teams/{teamId}", team);
  await renderApp("/teams/team-1", { api });

  fireEvent.press(await screen.findByText("Withdraw request"));

  await screen.findByText("Withdraw your request to Attica Wolves?");
  expect(api.listRequests("POST /teams/{teamId}/leave")).toEqual([]);
});

test("a double tap on a team opens one screen", async () => {
  const api = new FakeApi().setResponse("GET /me/teams", { items: [buildTeam()] });
  await renderApp("/teams", { api });
  const row = await screen.findByText("Attica Wolves");

  fireEvent.press(row);
  fireEvent.press(row);
  fireEvent.press(await screen.findByLabelText("Back"));

  await waitFor(() => expect(screen).toHavePathname("/teams"));
});
