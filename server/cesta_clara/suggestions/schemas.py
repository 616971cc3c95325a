from pydantic import Field

from cesta_clara.api.schemas import ResponseSchema
from cesta_clara.categories.category import Category
from cesta_clara.common.units import Unit


class Suggestion(ResponseSchema):
    """An item that the shopper has bought, with the details of its latest purchase."""

    name: str
    barcode: str | None
    unit: Unit
    category: Category
    count: int = Field(description="How many times it was bought.")


class Suggestions(ResponseSchema):
    items: list[Suggestion]
