"""Made-up products, one for each state of the Product sheet."""

from pathlib import Path

from pydantic import BaseModel, Field, JsonValue, TypeAdapter


class SampleProduct(BaseModel):
    barcode: str
    description: str
    product: dict[str, JsonValue] | None = None
    is_rate_limited: bool = Field(default=False, alias="isRateLimited")


SAMPLE_PRODUCTS = TypeAdapter(dict[str, SampleProduct]).validate_json(
    Path(__file__).with_name("products.json").read_bytes()
)
