import { expect } from '../support';

export class CameraPage {
  constructor(page) {
    const getButton = name => page.getByRole('button', { name, exact: true });
    this.frame = page.getByTestId('media-frame');
    this.shutterButton = getButton('Take photo');
    this.retakeButton = getButton('Retake');
    this.keepButton = getButton('Keep');
    this.backButton = getButton('Back');
    this.settingsButton = getButton('Open Settings');
    this.galleryButton = getButton('Choose from gallery');
    this.flashSwitch = page.getByRole('switch', { name: 'Flash' });
  }

  async capturePhoto() {
    await this.shutterButton.click();
    await expect(this.keepButton).toBeVisible();
  }

  /** Resolves when the Camera screen has closed. */
  async keepPhoto() {
    await this.keepButton.click();
    await expect(this.frame).toHaveCount(0);
  }
}
