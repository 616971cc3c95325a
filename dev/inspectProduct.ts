/** Prints the app's reading of saved Open Food Facts replies, one JSON line for each file. */
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { normalizeBarcode } from '@/domain/barcode';
import { parseProductReply } from '@/domain/openFoodFacts/reply';
import type { Product } from '@/domain/product';
import { z } from 'zod';

const codeSchema = z.object({ code: z.union([z.string(), z.number()]).transform(String) });

/** Returns null for a "not in the database" reply. */
function readProduct(filePath: string): Product | null {
  const body: unknown = JSON.parse(readFileSync(filePath, 'utf8'));
  const code = codeSchema.safeParse(body).data?.code ?? path.parse(filePath).name;
  const reply = parseProductReply(body, normalizeBarcode(code), new Date());
  if (reply.kind === 'invalid') throw new Error('not an Open Food Facts v2 product reply');
  return reply.kind === 'found' ? reply.product : null;
}

const fileArguments = process.argv.slice(2);
if (fileArguments.length === 0) {
  console.error('Usage: npm run -s inspect:product -- FILE...');
  process.exitCode = 2;
}

for (const fileArgument of fileArguments) {
  try {
    // npm runs scripts in the project's root, and INIT_CWD is where the command was typed.
    const filePath = path.resolve(process.env.INIT_CWD ?? '.', fileArgument);
    console.log(JSON.stringify(readProduct(filePath)));
  } catch (error) {
    console.error(`${fileArgument}: ${String(error)}`);
    // Output lines stay aligned with the arguments.
    console.log('null');
    process.exitCode = 1;
  }
}
