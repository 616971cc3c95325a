from typing import Any

from pydantic import AwareDatetime, Field

from cesta_clara.api.schemas import ResponseSchema


class AccountExport(ResponseSchema):
    exported_at: AwareDatetime
    records: dict[str, list[dict[str, Any]]] = Field(
        description="The user's rows, by table. Decimals are strings."
    )
