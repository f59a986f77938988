/** Presses the button `buttonName`, and answers the file picker with a file of `lines`. */
export async function pickCsvFile(app, buttonName, { name, lines }) {
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.pressControl(buttonName);
  await (
    await fileChooser
  ).setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(lines.join('\r\n')) });
}
