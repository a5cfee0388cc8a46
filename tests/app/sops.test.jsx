import { act, screen, waitFor } from "@testing-library/react-native";
import DraggableFlatList from "react-native-draggable-flatlist";

import { setSopImageCaption } from "../../lib/sops/imageCommands.js";
import { createTestAccount, openSecondPhone, synchronizeAll } from "../support/accounts.js";
import { BLUE_IMAGE, countServerImages, RED_IMAGE } from "../support/images.js";
import { expectText, fillFields, launchApp, renderApp, tapControl } from "../support/screens.jsx";
import { createSop } from "../support/sops.js";

async function createAccountWithSop(images = [RED_IMAGE, BLUE_IMAGE]) {
  const context = await createTestAccount();
  const sop = await createSop(context, { title: "Relevé", images });
  await setSopImageCaption(context, { imageId: sop.images[0].id, caption: "Cible" });
  await synchronizeAll(context);
  return context;
}

async function openList(context) {
  await launchApp(context);
  await tapControl("SOPs");
}

async function openSop(context) {
  await openList(context);
  await tapControl(/^Relevé/);
}

/** Stops the app while its camera is open, and returns the phone's services. */
async function stopAppDuringCapture() {
  const context = await createAccountWithSop();
  context.services.imagePicker.pick = jest.fn(() => new Promise(() => {}));
  await openSop(context);
  await tapControl("Camera");
  await waitFor(() => expect(context.services.imagePicker.pick).toHaveBeenCalled());
  screen.unmount();
  return context.services;
}

test("finds a duplicate made from the list", async () => {
  await openList(await createAccountWithSop());
  await tapControl("Actions: Relevé");
  await tapControl("Duplicate");
  await fillFields({ "Title or text": "copy" });

  await expectText("Relevé (copy)");
  await waitFor(() => expect(screen.queryByText("Relevé")).toBeNull());
});

test("deletes an SOP with its media after a confirmation", async () => {
  const context = await createAccountWithSop();
  await openSop(context);
  await tapControl("Delete");
  await tapControl("Delete the SOP");

  await expectText("No SOPs yet");
  await waitFor(() => expect(countServerImages(context)).toBe(0));
});

test("captions an image from the full-screen view", async () => {
  await openSop(await createAccountWithSop());
  await tapControl("View image 1");
  await tapControl("Next image");
  await tapControl("Add a caption");
  await fillFields({ Caption: "Emprise" });
  await tapControl("Save");
  await tapControl("Back");

  await expectText("2. Emprise");
});

test("shows the previous image after the last one is deleted", async () => {
  await openSop(await createAccountWithSop());
  await tapControl("View image 2");
  await tapControl("Delete the image");
  await tapControl("Delete");

  await expectText("Image 1 of 1");
});

test("stores the index at which an image is dropped", async () => {
  await openSop(await createAccountWithSop());
  await tapControl("Arrange");
  const { data, onDragEnd } = screen.UNSAFE_getByType(DraggableFlatList).props;
  await act(() => onDragEnd({ data: [data[1], data[0]], from: 0, to: 1 }));
  await tapControl("Back");

  await expectText("2. Cible");
});

test("links to the system settings when camera access is denied", async () => {
  const context = await createAccountWithSop();
  context.services.imagePicker.denyAccess("camera");
  await openSop(context);
  await tapControl("Camera");
  await tapControl("Open settings");

  expect(context.services.linking.openedUrls).toEqual(["app-settings:"]);
});

test("adds the photo that was taken while the system stopped the app", async () => {
  const services = await stopAppDuringCapture();
  services.imagePicker.selectImages([RED_IMAGE]);

  renderApp(services);

  await expectText("Image 3");
});

test("reports a photo that the system did not keep", async () => {
  renderApp(await stopAppDuringCapture());

  await expectText(/^The phone closed Alidade before the image was added/);
});

test("states the limit instead of opening the picker on a full gallery", async () => {
  const context = await createAccountWithSop(Array(50).fill(RED_IMAGE));
  await openSop(context);
  await tapControl("Photo library");

  await expectText("An SOP has at most 50 images.");
  expect(context.services.imagePicker.requests).toEqual([]);
});

test("a second phone downloads the images without opening the SOP", async () => {
  const secondPhone = await openSecondPhone(await createAccountWithSop());
  await launchApp(secondPhone);

  await waitFor(() => expect(secondPhone.services.mediaCache.bytesByUri.size).toBe(2));
});

test("shares nothing when an image is not on the phone", async () => {
  const secondPhone = await openSecondPhone(await createAccountWithSop());
  secondPhone.services.network.setOnline(false);
  await openSop(secondPhone);
  await tapControl("Export as PDF");

  await expectText(/^Image 1 is not on this phone/);
  expect(secondPhone.services.sharing.sharedFiles).toEqual([]);
});
