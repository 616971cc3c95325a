"""Made-up receipts, one for each outcome of an import."""

from dataclasses import dataclass
from pathlib import Path
from typing import NamedTuple

from pydantic import TypeAdapter

from cesta_clara.api.schemas import RequestSchema
from cesta_clara.receipts.access_key import calculate_check_digit


@dataclass(frozen=True)
class Issuer:
    name: str
    cnpj: str
    address: str


ISSUERS = {
    "ipe": Issuer(
        "IPÊ COMÉRCIO DE ALIMENTOS LTDA", "00111222000100", "AV DOS IPES, 100, , CENTRO, CUIABA, MT"
    ),
    "rioClaro": Issuer(
        "ATACADO RIO CLARO S.A.", "00333444000100", "RUA DO PORTO, S/N, , SUL, VARZEA GRANDE, MT"
    ),
}


class Line(NamedTuple):
    """The values as printed."""

    description: str
    store_code: str
    quantity: str
    unit: str
    unit_price: str


class SampleReceipt(RequestSchema):
    description: str
    store: str = "ipe"
    lines: tuple[Line, ...] = ()
    generated_line_count: int = 0
    age_days: int = 0
    discount: str | None = None
    notice: str = ""
    status: int = 200
    delay_seconds: float = 0
    state_code: str = "51"
    environment: str = "1"

    def list_lines(self) -> list[Line]:
        models = [*SAMPLE_RECEIPTS["valid"].lines, *SAMPLE_RECEIPTS["discounted"].lines]
        generated_lines = (
            models[index % len(models)]._replace(store_code=f"G{index}")
            for index in range(self.generated_line_count)
        )
        return [*self.lines, *generated_lines]


SAMPLE_RECEIPTS = TypeAdapter(dict[str, SampleReceipt]).validate_json(
    Path(__file__).with_name("receipts.json").read_bytes()
)
_NAMES = list(SAMPLE_RECEIPTS)
# The key's series field holds the index of the sample.
_SERIES = slice(22, 25)


def create_sample_key(name: str, number: int = 1) -> str:
    """Another `number` gives another receipt with the same contents."""
    sample = SAMPLE_RECEIPTS[name]
    cnpj = ISSUERS[sample.store].cnpj
    body = f"{sample.state_code}2701{cnpj}65{_NAMES.index(name):03}{number:09}112345678"
    return body + calculate_check_digit(body)


def create_sample_qr_code(name: str, number: int = 1) -> str:
    fields = [
        create_sample_key(name, number),
        "2",
        SAMPLE_RECEIPTS[name].environment,
        "1",
        "A" * 40,
    ]
    return f"http://www.sefaz.mt.gov.br/nfce/consultanfce?p={'|'.join(fields)}"


def find_sample(access_key: str) -> SampleReceipt:
    """Any other receipt is one that the portal does not have."""
    index = int(access_key[_SERIES])
    is_sample = index < len(_NAMES) and access_key[6:20] in {each.cnpj for each in ISSUERS.values()}
    return SAMPLE_RECEIPTS[_NAMES[index] if is_sample else "notTransmitted"]
