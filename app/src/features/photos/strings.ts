import { defineStrings } from '../../i18n/strings';

export const photoStrings = defineStrings({
  namespace: 'photos',
  en: {
    camera: 'Camera',
    gallery: 'Gallery',
    importing: 'Preparing your photo',
    openSettings: 'Open phone settings',
    unavailable: 'Not on this phone yet',
    'error.cameraDenied':
      "{{appName}} doesn't have permission to use the camera. Choose a photo from your gallery, or allow the camera in your phone's settings.",
    'error.cameraFailed': "The camera didn't work. Try again, or choose a photo from your gallery.",
    'error.invalidImage': "That file is damaged or isn't a photo. Choose another one.",
    'error.storageFailed': "The photo couldn't be saved. Free up some space on your phone and try again.",
  },
  es: {
    camera: 'Cámara',
    gallery: 'Galería',
    importing: 'Preparando tu foto',
    openSettings: 'Abrir ajustes del teléfono',
    unavailable: 'Aún no está en este teléfono',
    'error.cameraDenied':
      '{{appName}} no tiene permiso para usar la cámara. Elige una foto de tu galería o activa el permiso en los ajustes del teléfono.',
    'error.cameraFailed': 'La cámara no respondió. Intenta de nuevo o elige una foto de tu galería.',
    'error.invalidImage': 'Ese archivo está dañado o no es una foto. Elige otro.',
    'error.storageFailed': 'No se pudo guardar la foto. Libera espacio en tu teléfono e intenta de nuevo.',
  },
});
