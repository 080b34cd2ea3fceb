// Many browsers have no share sheet, so the web app always copies.
export { writeClipboard as shareText } from './clipboard';
