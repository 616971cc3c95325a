from typing import Literal
from uuid import UUID

from pydantic import AwareDatetime, Field, field_validator

from cesta_clara.api.fields import Barcode, ItemName, MoneyOutput, Price, Quantity, QuantityOutput
from cesta_clara.api.schemas import RequestSchema, ResponseSchema
from cesta_clara.categories.category import Category
from cesta_clara.common.units import Unit
from cesta_clara.product_links.schemas import ReceiptLine
from cesta_clara.purchases.models import PurchaseSource
from cesta_clara.stock.schemas import StockUpdate
from cesta_clara.stores.schemas import Store
from cesta_clara.sync.operations import BaseOperation

MAX_PURCHASE_ITEMS = 990


class CheckoutItem(RequestSchema):
    """A cart item as the shopper saw it, whatever another phone has changed since."""

    list_item_id: UUID
    name: ItemName
    barcode: Barcode | None
    quantity: Quantity
    unit: Unit
    price_paid: Price | None
    line_total: Price | None


class CheckoutOperation(BaseOperation):
    type: Literal["checkout"]
    purchase_id: UUID
    store_id: UUID
    items: list[CheckoutItem] = Field(min_length=1, max_length=MAX_PURCHASE_ITEMS)

    @field_validator("items")
    @classmethod
    def validate_distinct_items(cls, items: list[CheckoutItem]) -> list[CheckoutItem]:
        if len({item.list_item_id for item in items}) < len(items):
            raise ValueError("items must have distinct listItemId values")
        return items


class DeletePurchaseOperation(BaseOperation):
    type: Literal["deletePurchase"]
    purchase_id: UUID
    revert_stock: bool


PurchaseOperation = CheckoutOperation | DeletePurchaseOperation


class PurchaseItem(ResponseSchema):
    id: UUID
    name: str
    barcode: str | None
    quantity: QuantityOutput
    unit: Unit
    unit_price: MoneyOutput | None
    line_total: MoneyOutput | None
    category: Category
    stock_update: StockUpdate | None
    receipt_line: ReceiptLine | None = None


class Purchase(ResponseSchema):
    id: UUID
    store: Store
    purchased_at: AwareDatetime
    source: PurchaseSource
    total: MoneyOutput
    discount: MoneyOutput
    skipped_item_count: int = Field(
        description="Cart items that were left out, because another phone had bought them."
    )
    kept_stock_updates: list[StockUpdate] = Field(
        description="Stock that a replaced manual purchase added, and that no item here repeats."
    )
    items: list[PurchaseItem]
