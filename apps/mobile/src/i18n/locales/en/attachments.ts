export const attachments = {
  title: 'Attachments',
  add: 'Add a file',
  uploading: 'Uploading %{name}',
  size: '%{megabytes} MB',
  remove: 'Remove %{name}',
  removeTitle: 'Remove “%{name}”?',
  uploadFailed: 'The file was not attached',
  openFailed: 'The file could not be opened',
  opening: 'Opening, %{percent}%',
};
