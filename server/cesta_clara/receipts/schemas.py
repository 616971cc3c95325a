from typing import Literal
from uuid import UUID

from pydantic import AwareDatetime, Field

from cesta_clara.api.errors import ErrorCode
from cesta_clara.api.fields import MoneyOutput
from cesta_clara.api.schemas import RequestSchema, ResponseSchema
from cesta_clara.common.local_time import TimeZone
from cesta_clara.lists.service import MAX_LIST_ITEMS
from cesta_clara.product_links.schemas import NewProductLinks
from cesta_clara.purchases.schemas import PurchaseItem

MAX_QR_CODE_LENGTH = 8192


class ReceiptImportRequest(RequestSchema):
    qr_code: str = Field(max_length=MAX_QR_CODE_LENGTH, repr=False)


class StartedImport(ResponseSchema):
    id: UUID


class ReceiptImportQuery(RequestSchema):
    time_zone: TimeZone


class ReceiptStore(ResponseSchema):
    name: str = Field(description="The shopper's name for the store, or else the issuer's.")
    city: str | None
    cnpj: str
    is_new: bool


class MatchedListItem(ResponseSchema):
    id: UUID
    name: str


class ReplaceablePurchase(ResponseSchema):
    id: UUID
    store_name: str
    purchased_at: AwareDatetime
    total: MoneyOutput
    item_count: int


class ReceiptPreview(ResponseSchema):
    store: ReceiptStore
    purchased_at: AwareDatetime
    total: MoneyOutput
    discount: MoneyOutput
    items: list[PurchaseItem]
    matched_list_items: list[MatchedListItem] = Field(description="List items on the receipt.")
    other_cart_items: list[MatchedListItem] = Field(
        description="Items put in the cart around the receipt's time that match none of its lines."
    )
    replaceable_purchases: list[ReplaceablePurchase] = Field(
        description="Manual purchases of the same day, newest first."
    )
    is_outside_window: bool = Field(description="Once saved, it is hidden until the user has Pro.")


class ReceiptImport(ResponseSchema):
    status: Literal["pending", "failed", "ready"]
    error_code: ErrorCode | None = None
    preview: ReceiptPreview | None = None


class SaveReceiptRequest(RequestSchema):
    links: NewProductLinks = Field(default_factory=list)
    remove_list_item_ids: list[UUID] = Field(default_factory=list, max_length=MAX_LIST_ITEMS)
    replace_purchase_id: UUID | None = None


class SavedReceipt(ResponseSchema):
    purchase_id: UUID
    is_outside_window: bool = Field(description="It cannot be read until the user has Pro.")
