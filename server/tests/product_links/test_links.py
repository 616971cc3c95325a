from datetime import timedelta
from decimal import Decimal

import pytest
from sqlalchemy import select

from cesta_clara.purchases.models import PurchaseItem
from tests.support.receipts import (
    CNPJ,
    build_line,
    build_link,
    build_receipt,
    create_ready_import,
    import_receipt,
    put_links,
    read_preview,
)

DESCRIPTION = "ARROZ GRAO NORTE T1"
FIVE_KILOGRAMS = {"quantity": "5", "unit": "kg"}


def read_item(phone, purchase_id):
    return phone.get(f"/purchases/{purchase_id}").json["items"][0]


def read_stored_item(engine):
    with engine.connect() as connection:
        return connection.execute(select(PurchaseItem)).one()


def test_link_renames_past_lines_and_keeps_the_description(phone):
    purchase_id = import_receipt(phone, build_receipt())

    put_links(phone, build_link(name="Arroz"))

    item = read_item(phone, purchase_id)
    assert (item["name"], item["receiptLine"]["description"]) == ("Arroz", DESCRIPTION)


def test_second_receipt_from_the_store_is_already_linked(phone):
    import_receipt(phone, build_receipt(), links=[build_link(packSize=FIVE_KILOGRAMS)])

    link = read_preview(phone, build_receipt())["items"][0]["receiptLine"]["link"]

    assert link == {"name": "Arroz", "barcode": None, "packSize": FIVE_KILOGRAMS}


def test_link_made_in_a_cancelled_preview_is_there_on_the_next_scan(phone):
    receipt = build_receipt()
    import_id = create_ready_import(phone, receipt)
    put_links(phone, build_link(name="Arroz"))

    phone.delete(f"/receipt-imports/{import_id}")

    assert read_preview(phone, receipt)["items"][0]["name"] == "Arroz"


def test_link_does_not_apply_to_another_cnpj(phone):
    purchase_id = import_receipt(phone, build_receipt(cnpj="00333444000100"))

    put_links(phone, build_link())

    assert read_item(phone, purchase_id)["name"] == DESCRIPTION


def test_link_does_not_apply_to_another_user(phone, other_user_phone):
    purchase_id = import_receipt(phone, build_receipt())

    put_links(other_user_phone, build_link())

    assert read_item(phone, purchase_id)["receiptLine"]["link"] is None


def test_removing_a_link_restores_the_printed_line(phone):
    purchase_id = import_receipt(phone, build_receipt())
    expected_item = read_item(phone, purchase_id)
    put_links(phone, build_link(name="Sabão", barcode="7890000000000"))

    phone.delete("/product-links", cnpj=CNPJ, storeCode="104233")

    assert read_item(phone, purchase_id) == expected_item


def test_link_never_changes_stock_retroactively(phone):
    phone.add_stock_item(name="Arroz", quantity="1")
    import_receipt(phone, build_receipt())

    put_links(phone, build_link(name="Arroz"))

    assert phone.read_stock_quantities() == ["1"]


@pytest.mark.parametrize(
    ("pack_size", "stock_unit", "expected"),
    [
        ({"quantity": "30", "unit": "un"}, "un", "60"),
        (FIVE_KILOGRAMS, "g", "10000"),
        (FIVE_KILOGRAMS, "un", "2"),
    ],
)
def test_two_packs_add_their_contents_to_stock(phone, pack_size, stock_unit, expected):
    phone.add_stock_item(name="Arroz", quantity="0", unit=stock_unit)

    import_receipt(
        phone, build_receipt(build_line(quantity="2")), links=[build_link(packSize=pack_size)]
    )

    assert phone.read_stock_quantities() == [expected]


@pytest.mark.parametrize(("line_unit", "expected"), [("un", "50"), ("kg", "25")])
def test_pack_size_gives_a_price_per_kilogram_unless_weighed(phone, engine, line_unit, expected):
    import_receipt(phone, build_receipt(build_line(unit=line_unit, unit_price="25")))

    put_links(phone, build_link(packSize={"quantity": "500", "unit": "g"}))

    item = read_stored_item(engine)
    assert (item.comparable_price, item.comparable_unit) == (Decimal(expected), "kg")


def test_linked_barcode_does_not_count_as_printed(phone, engine):
    import_receipt(phone, build_receipt(), links=[build_link(barcode="7890000000000")])

    item = read_stored_item(engine)

    assert (item.barcode, item.source_barcode) == ("7890000000000", None)


def test_list_item_is_suggested_but_not_applied(phone):
    phone.add_item(name="Arroz")

    item = read_item(phone, import_receipt(phone, build_receipt()))

    assert (item["name"], item["receiptLine"]["suggestion"]["name"]) == (DESCRIPTION, "Arroz")


def test_item_that_the_import_removed_from_the_list_is_still_suggested(phone):
    rice = phone.add_item(name="Arroz", inCart=True)

    item = read_item(phone, import_receipt(phone, build_receipt(), removeListItemIds=[rice["id"]]))

    assert item["receiptLine"]["suggestion"]["name"] == "Arroz"


def test_item_of_a_hidden_checkout_is_not_suggested(phone):
    phone.buy_items({"name": "Arroz"}, age=timedelta(days=120))

    assert read_preview(phone, build_receipt())["items"][0]["receiptLine"]["suggestion"] is None


def test_item_of_an_earlier_checkout_is_suggested(phone):
    phone.buy_items({"name": "Arroz"})

    line = read_preview(phone, build_receipt())["items"][0]["receiptLine"]

    assert line["suggestion"]["name"] == "Arroz"


def test_lines_that_share_a_code_are_linked_apart(phone):
    receipt = build_receipt(
        build_line(store_code="7"), build_line(store_code="7", description="PAO")
    )
    store_code = read_preview(phone, receipt)["items"][0]["receiptLine"]["storeCode"]

    purchase_id = import_receipt(phone, receipt, links=[build_link(storeCode=store_code)])

    items = phone.get(f"/purchases/{purchase_id}").json["items"]
    assert [item["name"] for item in items] == ["Arroz", "PAO"]


@pytest.mark.parametrize("placeholder", ["CFOP5102", "SEM GTIN", "0000", "-"])
def test_link_of_a_placeholder_code_does_not_rename_another_product(phone, placeholder):
    item = read_item(
        phone, import_receipt(phone, build_receipt(build_line(store_code=placeholder)))
    )
    put_links(phone, build_link(storeCode=item["receiptLine"]["storeCode"]))

    preview = read_preview(
        phone, build_receipt(build_line(store_code=placeholder, description="PAO"))
    )

    assert preview["items"][0]["name"] == "PAO"
