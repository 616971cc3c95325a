import pytest

from tests.support.receipts import build_line, build_link, build_receipt, put_links, read_preview

CAN_BARCODE = "7890000000017"
BOTTLE_BARCODE = "78900004"


def read_suggestion(phone, description, **fields):
    preview = read_preview(phone, build_receipt(build_line(description=description, **fields)))
    return preview["items"][0]["receiptLine"]["suggestion"]


def test_product_with_another_barcode_is_not_suggested(phone):
    phone.add_stock_item(name="Guaraná", barcode=CAN_BARCODE)

    assert read_suggestion(phone, "GUARANA 2L", barcode=BOTTLE_BARCODE) is None


def test_line_whose_barcode_is_in_stock_needs_no_suggestion(phone):
    phone.add_stock_item(name="Garrafa grande", barcode=BOTTLE_BARCODE)
    phone.add_item(name="Guaraná")

    assert read_suggestion(phone, "GUARANA 2L", barcode=BOTTLE_BARCODE) is None


def test_stock_item_is_preferred_to_list_item(phone):
    phone.add_item(name="ovo")
    phone.add_stock_item(name="Ovos")

    assert read_suggestion(phone, "OVO BCO PQ")["name"] == "Ovos"


def test_line_linked_to_stock_still_matches_the_list_item(phone):
    phone.add_item(name="ovo")
    put_links(phone, build_link(name="Ovos"))

    preview = read_preview(phone, build_receipt(build_line(description="OVO BCO PQ")))

    assert [item["name"] for item in preview["matchedListItems"]] == ["ovo"]


@pytest.mark.parametrize(
    ("description", "product", "expected"),
    [
        ("ARROZ SERRA 5KG", {"name": "Arroz"}, {"quantity": "5", "unit": "kg"}),
        ("CERV SERRA 12X350ML", {"name": "Cerveja"}, {"quantity": "12", "unit": "un"}),
        ("CERV 350ML C/12", {"name": "Cerveja", "unit": "l"}, {"quantity": "4200", "unit": "ml"}),
        ("OVOS BCO C/30", {"name": "Ovos", "quantity": "12"}, {"quantity": "30", "unit": "un"}),
        ("PAPEL HIG C/12", {"name": "Papel higiênico"}, None),
    ],
)
def test_pack_size_follows_how_the_shopper_counts(phone, description, product, expected):
    phone.add_item(**product)

    assert read_suggestion(phone, description)["packSize"] == expected


def test_past_purchase_is_suggested_with_its_count(phone):
    phone.buy_items({"name": "Ovos", "quantity": "12"})

    assert read_suggestion(phone, "OVOS BCO C/30")["packSize"]["quantity"] == "30"
