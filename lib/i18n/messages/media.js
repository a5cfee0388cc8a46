export const fr = {
  unavailable: "{{label}} (indisponible)",
  denied: {
    camera: "Accès à l’appareil photo refusé",
    library: "Accès aux photos refusé",
    message: "Autorisez Alidade dans les réglages du téléphone pour ajouter une image.",
  },
  errors: {
    imageUnavailable:
      "Une image n’est pas encore sur ce téléphone. Connectez-vous, synchronisez, puis réessayez.",
    imageFileMissing:
      "Le fichier de l’image est introuvable. Supprimez-la et ajoutez-la de nouveau.",
    imageUnreadable: "Une des images choisies est illisible. Choisissez-en une autre.",
    imageTooLarge: "L’image dépasse {{max}} Mo.",
    imageTypeUnsupported: "Seules les images JPEG et PNG sont acceptées.",
  },
};

export const en = {
  unavailable: "{{label}} (unavailable)",
  denied: {
    camera: "Camera access is denied",
    library: "Photo access is denied",
    message: "Allow Alidade in the phone’s settings to add an image.",
  },
  errors: {
    imageUnavailable: "An image is not on this phone yet. Go online, sync, then try again.",
    imageFileMissing: "The image’s file cannot be found. Delete the image and add it again.",
    imageUnreadable: "One of the chosen images cannot be read. Choose another.",
    imageTooLarge: "The image exceeds {{max}} MB.",
    imageTypeUnsupported: "Only JPEG and PNG images are accepted.",
  },
};
