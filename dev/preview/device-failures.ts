import type { Services } from '@/lib/services';

/** Denies the camera, rejects each link, and leaves each PDF export pending. */
export function addDeviceFailures(services: Services): Services {
  const { photos, links, pdfPrinter } = services;
  return {
    ...services,
    photos: {
      ...photos,
      pickPhoto: async (source) =>
        source === 'camera' ? { status: 'denied' } : photos.pickPhoto(source),
    },
    links: { ...links, openUrl: (url) => Promise.reject(new Error(`No app can open ${url}.`)) },
    pdfPrinter: { ...pdfPrinter, sharePdf: () => new Promise(() => {}) },
  };
}
