"""Works out what amount each store's price is for, since only prices for one amount compare."""

from collections.abc import Collection
from dataclasses import dataclass
from decimal import Decimal
from typing import NamedTuple

from cesta_clara.common.units import Unit, get_pricing_quantity, get_pricing_unit
from cesta_clara.product_links.pack_sizes import read_contents
from cesta_clara.purchases.prices import PricedLine

# The smallest pack holds two pieces, so a price of this many times a piece's may be for a pack.
MIN_PACK_PRICE_RATIO = 2
# A typed price states no size. Within this ratio it is taken to be for a linked pack's size; half
# of a pack commonly costs 70% of it, a ratio of 1.4.
MAX_SAME_SIZE_PRICE_RATIO = Decimal("1.25")


class Basis(NamedTuple):
    """What a price is per: a kg, a litre, one piece, or one package of unknown size."""

    unit: Unit
    is_size_unknown: bool = False


PER_PIECE = Basis(Unit.UN)
PER_PACKAGE = Basis(Unit.UN, is_size_unknown=True)


@dataclass(slots=True, eq=False)
class Offer:
    line: PricedLine
    price: Decimal
    basis: Basis

    @property
    def pack_quantity(self) -> Decimal:
        """How much of `basis` the line's unit holds."""
        return self.line.unit_price / self.price


def build_offers(item_name: str, item_unit: Unit, lines: Collection[PricedLine]) -> list[Offer]:
    if item_unit != Unit.UN:
        return [_build_comparable_offer(line) for line in lines]
    packs = [line for line in lines if line.is_measured_pack or line.is_counted_pack]
    return [_build_offer(line, item_name, packs) for line in lines]


def _build_offer(line: PricedLine, item_name: str, packs: list[PricedLine]) -> Offer:
    if line.unit != Unit.UN or line.is_counted_pack:
        return _build_comparable_offer(line)
    if not packs:
        return Offer(line, line.unit_price, PER_PACKAGE)
    if any(_is_single_piece(line, pack) for pack in packs if pack.is_counted_pack):
        return Offer(line, line.unit_price, PER_PIECE)
    if line.is_measured_pack:
        return _build_comparable_offer(line)
    return _infer_size(line, item_name, packs) or Offer(line, line.unit_price, PER_PACKAGE)


def _is_single_piece(line: PricedLine, counted_pack: PricedLine) -> bool:
    """One can beside a case of 12: here the price does tell, since a pack costs a multiple."""
    return line.unit_price < counted_pack.comparable_price * MIN_PACK_PRICE_RATIO


def _build_comparable_offer(line: PricedLine) -> Offer:
    return Offer(line, line.comparable_price, Basis(line.comparable_unit))


def _infer_size(line: PricedLine, item_name: str, packs: list[PricedLine]) -> Offer | None:
    """Take the size from the barcode, or a name like "Café 500 g", or a pack of a close price."""
    measured_packs = [pack for pack in packs if pack.is_measured_pack]
    for pack in measured_packs:
        if line.barcode is not None and line.barcode == pack.barcode:
            return _build_offer_sized_as(line, pack)
    if measured_packs and (contents := read_contents(item_name)):
        price = line.unit_price / get_pricing_quantity(contents.quantity, contents.unit)
        return Offer(line, price, Basis(get_pricing_unit(contents.unit)))
    closest_pack = min(packs, key=lambda pack: _get_price_ratio(line, pack))
    if _get_price_ratio(line, closest_pack) <= MAX_SAME_SIZE_PRICE_RATIO:
        return _build_offer_sized_as(line, closest_pack)
    return None


def _build_offer_sized_as(line: PricedLine, pack: PricedLine) -> Offer:
    pack_offer = _build_comparable_offer(pack)
    return Offer(line, line.unit_price / pack_offer.pack_quantity, pack_offer.basis)


def _get_price_ratio(first: PricedLine, second: PricedLine) -> Decimal:
    return max(first.unit_price, second.unit_price) / min(first.unit_price, second.unit_price)
