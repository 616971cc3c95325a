from typing import Annotated

from pydantic import Field, StringConstraints

from cesta_clara.api.fields import CLEAN_TEXT, Barcode, ItemName, Quantity, QuantityOutput
from cesta_clara.api.schemas import RequestSchema, ResponseSchema
from cesta_clara.common.units import Unit

MAX_LINKS_PER_REQUEST = 990

Cnpj = Annotated[str, StringConstraints(pattern=r"^[0-9A-Z]{12}[0-9]{2}$")]
StoreCode = Annotated[str, StringConstraints(min_length=1, max_length=120), CLEAN_TEXT]


class PackSize(ResponseSchema):
    quantity: QuantityOutput
    unit: Unit


class LinkedProduct(ResponseSchema):
    name: str
    barcode: str | None
    pack_size: PackSize | None = Field(description="Applies only to lines that are sold by un.")


class ReceiptLine(ResponseSchema):
    description: str = Field(description="As printed.")
    store_code: str
    link: LinkedProduct | None
    suggestion: LinkedProduct | None = Field(description="Only for a line without a link.")


class NewPackSize(RequestSchema):
    quantity: Quantity
    unit: Unit


class NewProductLink(RequestSchema):
    store_code: StoreCode
    name: ItemName
    barcode: Barcode | None
    pack_size: NewPackSize | None


NewProductLinks = Annotated[list[NewProductLink], Field(max_length=MAX_LINKS_PER_REQUEST)]


class ProductLinksRequest(RequestSchema):
    cnpj: Cnpj
    links: NewProductLinks


class ProductLinkKey(RequestSchema):
    cnpj: Cnpj
    store_code: StoreCode
