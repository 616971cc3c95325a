"""Compares the stores' offers for one list item."""

from collections import defaultdict
from collections.abc import Collection, Iterable, Mapping
from datetime import datetime
from decimal import Decimal
from uuid import UUID

from cesta_clara.common.money import round_to_cents
from cesta_clara.common.units import Unit, get_pricing_quantity, get_pricing_unit
from cesta_clara.comparison.offers import PER_PACKAGE, PER_PIECE, Basis, Offer, build_offers
from cesta_clara.comparison.queries import ComparedItem
from cesta_clara.comparison.schemas import ComparisonItem
from cesta_clara.purchases.prices import PaidPrice, PricedLine, RankedPrice, rank_prices

PACK_QUANTITY_DECIMALS = 3

Fields = dict[str, object]


def compare_item(
    item: ComparedItem,
    lines: Collection[PricedLine],
    store_name_by_id: Mapping[UUID, str],
    stale_before: datetime,
) -> ComparisonItem:
    offers = build_offers(item.name, item.unit, lines)
    counted_offers = _choose_counted_offers(item.unit, offers, stale_before)
    other_offers = [offer for offer in offers if offer not in counted_offers]
    pack = _find_latest_pack(counted_offers) if item.unit == Unit.UN else None
    quantity = get_pricing_quantity(item.quantity, item.unit)
    prices = [PaidPrice(offer.line, _scale_price(offer, pack)) for offer in counted_offers]
    return ComparisonItem.model_validate(
        {
            "id": item.id,
            "name": item.name,
            "quantity": item.quantity,
            "unit": item.unit,
            "pack_quantity": pack and round(pack.pack_quantity, PACK_QUANTITY_DECIMALS),
            "pack_unit": pack and pack.basis.unit,
            "prices": [
                {**_describe_price(price), "line_total": round_to_cents(price.amount * quantity)}
                for price in rank_prices(prices, stale_before)
            ],
            "other_unit_prices": _describe_others(other_offers, store_name_by_id, stale_before),
        }
    )


def _choose_counted_offers(unit: Unit, offers: list[Offer], stale_before: datetime) -> list[Offer]:
    """Return the offers that count in the totals, which all have one basis."""
    if unit != Unit.UN:
        return [offer for offer in offers if offer.basis.unit == get_pricing_unit(unit)]

    def get_priority(group: list[Offer]) -> tuple[int, ...]:
        recent_count = sum(offer.line.purchased_at >= stale_before for offer in group)
        basis = group[0].basis
        # A link that counts pieces says what the list's quantity means: "30 ovos" is not 30 trays.
        return recent_count > 0, basis == PER_PIECE, recent_count, len(group), basis != PER_PACKAGE

    groups = _group_by_basis(offer for offer in offers if offer.line.unit == Unit.UN)
    return max(groups.values(), key=get_priority, default=[])


def _find_latest_pack(offers: list[Offer]) -> Offer | None:
    measured_offers = (offer for offer in offers if offer.basis.unit != Unit.UN)
    return max(measured_offers, key=lambda offer: offer.line.purchased_at, default=None)


def _scale_price(offer: Offer, pack: Offer | None) -> Decimal:
    """A bag of 1 kg must not beat a bag of 5 kg, so every pack is priced at the size of `pack`."""
    if pack is None:
        return offer.price
    return offer.line.unit_price * (pack.pack_quantity / offer.pack_quantity)


def _describe_others(
    offers: list[Offer], store_name_by_id: Mapping[UUID, str], stale_before: datetime
) -> list[Fields]:
    return [
        {
            **_describe_price(price),
            "store_name": store_name_by_id[price.line.store_id],
            "other_unit": basis.unit,
            "is_size_unknown": basis.is_size_unknown,
            "is_cheapest": price.is_cheapest and not basis.is_size_unknown,
        }
        for basis, group in _group_by_basis(offers).items()
        for price in rank_prices([PaidPrice(each.line, each.price) for each in group], stale_before)
    ]


def _describe_price(price: RankedPrice) -> Fields:
    return {
        "store_id": price.line.store_id,
        "purchased_at": price.line.purchased_at,
        "unit_price": round_to_cents(price.amount),
        "is_stale": price.is_stale,
        "is_cheapest": price.is_cheapest,
    }


def _group_by_basis(offers: Iterable[Offer]) -> dict[Basis, list[Offer]]:
    offers_by_basis = defaultdict[Basis, list[Offer]](list)
    for offer in offers:
        offers_by_basis[offer.basis].append(offer)
    return offers_by_basis
