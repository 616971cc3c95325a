import samples from '../../server/dev/stubs/products.json';

type SampleName = keyof typeof samples;

/** The barcode of each case that the stub Open Food Facts server knows. */
export const SAMPLE_BARCODES = Object.fromEntries(
  Object.entries(samples).map(([name, sample]) => [name, sample.barcode]),
) as Record<SampleName, string>;
