import type { Company, Product, Quotation } from "@/api/types";
import { getMediaKey, type MediaImageId, type MediaSize } from "./mediaUrls";

export interface MediaSources {
  company: Company | null;
  products: readonly Product[];
  quotations: readonly Quotation[];
}

export interface MediaPlan {
  /** The images to keep on the device, most urgent first. */
  images: MediaImageId[];
  /** The keys of all images that a document refers to. Files with other keys can be deleted. */
  usedKeys: Set<string>;
}

export function createMediaPlan({ company, products, quotations }: MediaSources): MediaPlan {
  const items = quotations.flatMap((quotation) => quotation.items);
  const itemUrls = items.map((item) => item.imageUrls[0]);
  const catalogUrls = products.map((product) => product.catalogImageUrls[0]);
  const clientUrls = products.map(
    (product, index) => product.renderImageUrls[0] ?? catalogUrls[index],
  );

  const images: MediaImageId[] = [];
  const plannedKeys = { thumbnail: new Set(), medium: new Set(), large: new Set() };
  function addImages(urls: (string | null | undefined)[], size: MediaSize): void {
    for (const url of new Set(urls)) {
      const mediaKey = url && getMediaKey(url);
      if (!mediaKey || plannedKeys[size].has(mediaKey)) continue;
      plannedKeys[size].add(mediaKey);
      images.push({ mediaKey, size });
    }
  }
  addImages([company?.logoUrl], "medium");
  addImages([...itemUrls, ...clientUrls, ...catalogUrls], "thumbnail");
  addImages([...itemUrls, ...clientUrls], "medium");

  const usedUrls = new Set([
    company?.logoUrl ?? "",
    ...items.flatMap((item) => item.imageUrls),
    ...products.flatMap((product) => [...product.catalogImageUrls, ...product.renderImageUrls]),
  ]);
  return { images, usedKeys: new Set([...usedUrls].flatMap((url) => getMediaKey(url) ?? [])) };
}
