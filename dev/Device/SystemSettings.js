/** A page cannot open the browser's settings, so this shows instructions. */
export const openSettings = async () => {
  const dialog = document.createElement('dialog');
  dialog.className = 'settings-note';
  dialog.ariaLabel = 'System settings';
  dialog.innerHTML = `
    <h2>System settings</h2>
    <p>
      On a phone, this opens Splicebook's page in the system settings. Here,
      allow the camera from the icon beside the browser's address bar.
    </p>
    <form method="dialog"><button>Back to the app</button></form>`;
  dialog.addEventListener('close', () => {
    dialog.remove();
    // AppState then reports 'active', as it does on a return from Settings.
    document.dispatchEvent(new Event('visibilitychange'));
  });
  document.body.append(dialog);
  dialog.showModal();
};
