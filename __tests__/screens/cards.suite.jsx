import {fireEvent, screen, within} from '@testing-library/react-native';
import {Image, Text} from 'react-native';
import {advanceTime, pressControl, renderApp} from '../support/renderApp';

const CARD_URI = 'file:///cache/card.png';
const FAILURE_MESSAGE = 'Could not export the card. Try again.';
const HIDDEN = {includeHiddenElements: true};

async function openPerfumeCard(overrides) {
  const {services} = await renderApp({services: overrides});
  await pressControl('Encyclopedia', 'tab');
  fireEvent.changeText(screen.getByRole('searchbox'), 'Dioressence');
  await advanceTime(500);
  await pressControl(/^Dioressence/);
  await pressControl('Export card');
  return services;
}

/** The preview is never laid out here, so the only card is the one to capture. */
function getCard() {
  return screen.getByTestId('card', HIDDEN);
}

function layOutCard() {
  fireEvent(screen.getByTestId('cardArtwork', HIDDEN), 'layout', {
    nativeEvent: {layout: {width: 300, height: 300}},
  });
}

async function finishRendering() {
  layOutCard();
  for (const image of within(getCard()).UNSAFE_getAllByType(Image)) {
    fireEvent(image, 'loadEnd');
  }
  await advanceTime();
}

async function exportCard(buttonName) {
  await pressControl(buttonName);
  await finishRendering();
}

test('lays the card out at its pixel size divided by the pixel ratio', async () => {
  await openPerfumeCard();
  await pressControl(/^Portrait/, 'radio');

  await pressControl('Share');

  expect(getCard()).toHaveStyle({width: 360, height: 450});
});

test('card text ignores the system text size', async () => {
  await openPerfumeCard();

  await pressControl('Share');

  const texts = within(getCard()).UNSAFE_getAllByType(Text);
  expect(new Set(texts.map(text => text.props.allowFontScaling))).toEqual(
    new Set([false]),
  );
});

test('does not capture before the images have loaded', async () => {
  const {viewCapture} = await openPerfumeCard();

  await pressControl('Share');
  layOutCard();
  await advanceTime(1000);

  expect(viewCapture.captureView).not.toHaveBeenCalled();
});

test('the pressed button shows progress during the export', async () => {
  await openPerfumeCard();

  await pressControl('Save to gallery');

  expect(screen.getByRole('button', {name: 'Save to gallery'})).toBeBusy();
});

test('ignores further taps during an export', async () => {
  const {viewCapture, gallery} = await openPerfumeCard();

  await pressControl('Share');
  await pressControl('Share');
  await exportCard('Save to gallery');

  expect(viewCapture.captureView).toHaveBeenCalledTimes(1);
  expect(gallery.saveImage).not.toHaveBeenCalled();
});

test('saves the captured image to the gallery', async () => {
  const {gallery} = await openPerfumeCard();

  await exportCard('Save to gallery');

  expect(gallery.saveImage).toHaveBeenCalledWith(CARD_URI);
  expect(screen.getByText('Card saved to your gallery')).toBeOnTheScreen();
});

test('offers the share sheet when photo permission is denied', async () => {
  const {shareSheet} = await openPerfumeCard({
    gallery: {saveImage: async () => 'denied'},
  });

  await exportCard('Save to gallery');
  await exportCard('Share instead');

  expect(shareSheet.shareFile).toHaveBeenCalledWith({
    uri: CARD_URI,
    mimeType: 'image/png',
  });
});

test('cancelling the share sheet is not an error', async () => {
  await openPerfumeCard({shareSheet: {shareFile: async () => 'cancelled'}});

  await exportCard('Share');

  expect(screen.queryByText(FAILURE_MESSAGE)).toBeNull();
});

test('a failed capture shows a message', async () => {
  const captureView = () => Promise.reject(new Error('capture failed'));
  await openPerfumeCard({viewCapture: {pixelRatio: 3, captureView}});

  await exportCard('Share');

  expect(screen.getByText(FAILURE_MESSAGE)).toBeOnTheScreen();
});

test('a failed save can be retried', async () => {
  const {gallery} = await openPerfumeCard();
  gallery.saveImage.mockRejectedValueOnce(new Error('disk full'));

  await exportCard('Save to gallery');
  await exportCard('Save to gallery');

  expect(screen.getByText('Card saved to your gallery')).toBeOnTheScreen();
});
