export const share = {
  /** A browser's way to hand over a file is to download it. */
  async file({ uri, name }) {
    Object.assign(document.createElement('a'), {
      href: uri,
      download: name,
    }).click();
  },

  /** Shows exactly what the share sheet would be given. */
  async text(message) {
    const sheet = document.getElementById('share-sheet');
    sheet.querySelector('output').textContent = message;
    sheet.showModal();
  },
};
