import { z } from "zod";
import type { Product } from "@/api/types";
import { unitPriceSchema } from "@/features/quotations/lib/forms";
import { DEFAULT_GST_RATE, GST_RATES, MAX_NAME_LENGTH } from "@/features/quotations/lib/limits";
import { createTextSchema } from "@/lib/fieldSchemas";

export const MAX_EXTRA_SPEC_COUNT = 40;
export const MAX_IMAGE_COUNT = 12;

const WATTAGE_MESSAGE = "Enter a number such as 9 or 7.5";

const wattageSchema = z
  .string()
  .trim()
  .regex(/^(\d{1,5}(\.\d+)?\s*w?)?$/i, WATTAGE_MESSAGE)
  .transform((text) => (text === "" ? null : Number.parseFloat(text)));

const extraSpecsSchema = z
  .array(z.object({ label: createTextSchema(100), value: createTextSchema(500) }))
  .superRefine((specs, context) => {
    const labels = specs.map(({ label }) => label.toLowerCase());
    specs.forEach(({ label, value }, index) => {
      const addIssue = (field: string, message: string) =>
        context.addIssue({ code: "custom", path: [index, field], message });
      if (label === "" && value !== "") addIssue("label", "Enter a name");
      if (label !== "" && value === "") addIssue("value", "Enter a value");
      if (label !== "" && labels.indexOf(label.toLowerCase()) < index) {
        addIssue("label", "Already used");
      }
    });
  })
  .transform((specs) =>
    Object.fromEntries(specs.filter(({ label }) => label).map((spec) => [spec.label, spec.value])),
  );

export const productFormSchema = z.object({
  modelNo: createTextSchema(100).min(1, "Enter the model number"),
  name: createTextSchema(MAX_NAME_LENGTH).min(1, "Enter a name"),
  brand: createTextSchema(200),
  type: createTextSchema(200),
  price: unitPriceSchema,
  gstRate: z.literal(GST_RATES),
  hsnCode: createTextSchema(20).transform((text) => text || null),
  wattage: wattageSchema,
  cct: createTextSchema(200),
  dimensions: createTextSchema(200),
  cutOut: createTextSchema(200),
  beamAngle: createTextSchema(200),
  ipRating: createTextSchema(200),
  extraSpecs: extraSpecsSchema,
  catalogImageUrls: z.array(z.string()),
  renderImageUrls: z.array(z.string()),
});

export type ProductFormInput = z.input<typeof productFormSchema>;
export type ProductContent = z.output<typeof productFormSchema>;

const EMPTY_INPUT: ProductFormInput = {
  modelNo: "",
  name: "",
  brand: "",
  type: "",
  price: "",
  gstRate: DEFAULT_GST_RATE,
  hsnCode: "",
  wattage: "",
  cct: "",
  dimensions: "",
  cutOut: "",
  beamAngle: "",
  ipRating: "",
  extraSpecs: [],
  catalogImageUrls: [],
  renderImageUrls: [],
};

export function getProductFormInput(product: Product | undefined): ProductFormInput {
  if (!product) return EMPTY_INPUT;
  const { id, version, revision, updatedAt, deleted, ...content } = product;
  return {
    ...content,
    price: product.price.toFixed(Number.isInteger(product.price) ? 0 : 2),
    hsnCode: product.hsnCode ?? "",
    wattage: product.wattage?.toString() ?? "",
    extraSpecs: Object.entries(product.extraSpecs).map(([label, value]) => ({ label, value })),
  };
}

/** Returns the fields of `content` that differ from `original`, so a save undoes no other edit. */
export function getEditedFields(
  original: Product,
  content: ProductContent,
): Partial<ProductContent> {
  return Object.fromEntries(
    Object.entries(content).filter(
      ([field, value]) =>
        JSON.stringify(value) !== JSON.stringify(original[field as keyof Product]),
    ),
  );
}

export function moveItem<Item>(items: readonly Item[], item: Item, toIndex: number): Item[] {
  const others = items.filter((other) => other !== item);
  return [...others.slice(0, toIndex), item, ...others.slice(toIndex)];
}
