const choose = accept =>
  new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      multiple: true,
      accept,
    });
    input.onchange = input.oncancel = () =>
      resolve(
        [...input.files].map(file => ({
          name: file.name,
          mimeType: file.type,
          sizeBytes: file.size,
          obtainUri: async () => URL.createObjectURL(file),
        })),
      );
    input.click();
  });

export const pickers = {
  gallery: () => choose('image/*'),
  documents: () => choose('image/*,application/pdf'),
};
