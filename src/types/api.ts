/** Short names for the types that are generated from the server's OpenAPI file. */
import type { components } from './api.generated';

type Schemas = components['schemas'];

export type ApiErrorBody = Schemas['ErrorResponse'];
export type ApiErrorCode = ApiErrorBody['code'];

export type Language = Schemas['CodeRequest']['language'];
export type User = Pick<Schemas['User'], 'id' | 'email'>;
export type Credentials = Pick<Schemas['Session'], 'token'> & { user: User };

export type Snapshot = Schemas['Snapshot'];
export type Operation = Schemas['SyncRequest']['operations'][number];

type OperationOf<Type extends Operation['type']> = Extract<Operation, { type: Type }>;

export type ShoppingList = NonNullable<Snapshot['list']>;
export type ListItem = ShoppingList['items'][number];
export type NewListItem = OperationOf<'addListItem'>['item'];
export type ListItemChanges = OperationOf<'updateListItem'>['changes'];

export type Store = NonNullable<Snapshot['stores']>[number];

export type Purchase = Schemas['Purchase'];
export type PurchaseItem = Purchase['items'][number];

export type StockItem = Schemas['StockItem'];
export type StockItemChanges = OperationOf<'updateStockItem'>['changes'];
export type StockUpdate = Schemas['StockUpdate'];
export type HistoryPage = Schemas['HistoryPage'];
export type PurchaseSummary = HistoryPage['purchases'][number];

export type Category = Schemas['Category'];
export type ReceiptImportReply = Schemas['ReceiptImport'];
export type ReceiptPreview = Schemas['ReceiptPreview'];
export type ReceiptSaveOptions = Schemas['SaveReceiptRequest'];
export type SavedReceipt = Schemas['SavedReceipt'];
export type ReceiptLine = Schemas['ReceiptLine'];
export type LinkedProduct = Schemas['LinkedProduct'];
export type ProductLinkInput = Schemas['NewProductLink'];
export type ProductLinksInput = Schemas['ProductLinksRequest'];
export type ProductLinkKey = Pick<ProductLinksInput, 'cnpj'> & Pick<ProductLinkInput, 'storeCode'>;
export type Suggestions = Schemas['Suggestions'];

export type Comparison = Schemas['Comparison'];
export type Summary = Schemas['Summary'];
export type MonthSpending = Summary['months'][number];
export type PriceHistory = Schemas['PriceHistory'];
export type ReferencePrices = Schemas['ReferencePrices'];
