export const attachments = {
  title: 'Attachments',
  add: 'Add a file',
  uploading: 'Uploading %{name}',
  sizes: { bytes: '%{size} B', kilobytes: '%{size} kB', megabytes: '%{size} MB' },
  remove: 'Remove %{name}',
  removeTitle: 'Remove “%{name}”?',
  uploadFailed: 'The file was not attached',
  openFailed: 'The file could not be opened',
  opening: 'Opening, %{percent}%',
};
