from decimal import Decimal

from sqlalchemy import select

from cesta_clara.purchases.models import PurchaseItem
from tests.support.concurrency import run_concurrently
from tests.support.history import read_history_totals
from tests.support.receipts import (
    CNPJ,
    build_line,
    build_receipt,
    create_ready_import,
    import_receipt,
    post_save,
    read_import,
    read_preview,
)


def test_saved_purchase_has_the_printed_values(phone):
    receipt = build_receipt(
        build_line(unit_price="9.999", quantity="3", line_total="29.99"), discount="2"
    )

    purchase = phone.get(f"/purchases/{import_receipt(phone, receipt)}").json

    assert (purchase["source"], purchase["total"], purchase["discount"]) == (
        "receipt",
        "27.99",
        "2.00",
    )
    assert purchase["items"][0]["lineTotal"] == "29.99"


def test_discount_is_spread_over_the_items(phone, engine):
    import_receipt(phone, build_receipt(*[build_line(unit_price="10")] * 3, discount="1"))

    with engine.connect() as connection:
        net_totals = connection.execute(select(PurchaseItem.net_total)).scalars().all()

    assert sorted(net_totals) == [Decimal("9.66"), Decimal("9.67"), Decimal("9.67")]


def test_store_is_matched_by_cnpj(phone):
    import_receipt(phone, build_receipt(store_name="IPÊ LTDA"))
    import_receipt(phone, build_receipt(store_name="IPÊ S.A."))

    assert [store["name"] for store in phone.read_snapshot()["stores"]] == ["Ipê Ltda"]


def test_typed_store_with_the_issuer_name_takes_the_cnpj(phone):
    store = phone.create_store(name="Ipê Comércio Ltda", city="Cuiabá")

    import_receipt(phone, build_receipt())

    assert phone.read_snapshot()["stores"] == [{**store, "cnpj": CNPJ}]


def test_branch_with_another_cnpj_is_another_store(phone):
    import_receipt(phone, build_receipt())
    import_receipt(phone, build_receipt(cnpj="00111222000290"))

    assert len(phone.read_snapshot()["stores"]) == 2


def test_repeated_save_returns_the_same_purchase(phone):
    import_id = create_ready_import(phone, build_receipt())

    assert post_save(phone, import_id).json == post_save(phone, import_id).json
    assert read_history_totals(phone) == ["25.00"]


def test_concurrent_saves_of_one_key_make_one_purchase(phone):
    receipt = build_receipt()
    first_id, second_id = (create_ready_import(phone, receipt) for _ in range(2))

    responses = run_concurrently(
        lambda: post_save(phone, first_id), lambda: post_save(phone, second_id)
    )

    assert sorted(response.status_code for response in responses) == [201, 409]
    assert read_history_totals(phone) == ["25.00"]


def test_deleting_the_purchase_frees_its_key(phone):
    receipt = build_receipt()
    purchase_id = import_receipt(phone, receipt)
    phone.apply({"type": "deletePurchase", "purchaseId": purchase_id, "revertStock": False})

    assert import_receipt(phone, receipt) != purchase_id


def test_two_users_can_import_one_receipt(phone, other_user_phone):
    receipt = build_receipt()

    assert import_receipt(phone, receipt) != import_receipt(other_user_phone, receipt)


def test_preview_shows_the_stock_effect_without_applying_it(phone):
    phone.add_stock_item(barcode="7890000000000", quantity="1")

    preview = read_preview(phone, build_receipt(build_line(barcode="7890000000000", quantity="2")))

    assert preview["items"][0]["stockUpdate"]["addedQuantity"] == "2"
    assert phone.read_stock_quantities() == ["1"]


def test_preview_items_keep_their_ids_between_reads(phone):
    import_id = create_ready_import(phone, build_receipt())

    assert read_import(phone, import_id) == read_import(phone, import_id)
