export { PlatePhotoScreen as default } from '../../../features/plates/plate-photo-screen';
