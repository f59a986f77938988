/** Presses the button `buttonName`, and answers the file picker with `file`. */
export async function pickFile(app, buttonName, file) {
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.pressControl(buttonName);
  await (await fileChooser).setFiles(file);
}

export function pickCsvFile(app, buttonName, { name, lines }) {
  return pickFile(app, buttonName, {
    name,
    mimeType: 'text/csv',
    buffer: Buffer.from(lines.join('\r\n')),
  });
}
