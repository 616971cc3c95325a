from datetime import timedelta

import pytest

from cesta_clara.common.clock import get_current_time
from tests.support.history import grant_pro
from tests.support.prices import buy_at_store, import_linked_line

BARCODE = "7890000000017"
HALF_KILOGRAM = {"quantity": "500", "unit": "g"}


@pytest.fixture(autouse=True)
def pro_subscription(phone):
    grant_pro(phone, timedelta(days=30))


def compare_list(phone, *names, **item_fields):
    for position, name in enumerate(names):
        phone.add_item(name=name, position=position, **item_fields)
    response = phone.get("/comparison")
    assert response.status_code == 200, response.json
    return response.json


def get_prices(comparison, *fields):
    return [tuple(price[field] for field in fields) for price in comparison["items"][0]["prices"]]


def get_common_totals(comparison):
    return [(entry["store"]["name"], entry["commonTotal"]) for entry in comparison["stores"]]


class TestItemPrices:
    def test_shopper_without_purchases_has_no_data(self, phone):
        comparison = compare_list(phone, "Arroz")

        assert (comparison["hasPurchases"], get_prices(comparison)) == (False, [])

    def test_latest_price_at_each_store_is_compared(self, phone):
        buy_at_store(phone, "Ipê", {"Arroz": "1.00"}, days_ago=9)
        buy_at_store(phone, "Ipê", {"Arroz": "6.00"})
        buy_at_store(phone, "Buriti", {"ARROZ": "5.00"})

        prices = get_prices(compare_list(phone, "arroz"), "unitPrice", "isCheapest")

        assert prices == [("5.00", True), ("6.00", False)]

    def test_items_without_prices_come_last(self, phone):
        buy_at_store(phone, "Ipê", {"Sal": "2.00"})

        items = compare_list(phone, "Arroz", "Sal")["items"]

        assert [item["name"] for item in items] == ["Sal", "Arroz"]

    def test_only_price_is_not_called_cheapest(self, phone):
        buy_at_store(phone, "Ipê", {"Arroz": "5.00"})

        assert get_prices(compare_list(phone, "Arroz"), "isCheapest") == [(False,)]

    def test_stale_price_does_not_beat_recent_one(self, phone):
        buy_at_store(phone, "Ipê", {"Arroz": "1.00"}, days_ago=91)
        buy_at_store(phone, "Buriti", {"Arroz": "5.00"})

        prices = get_prices(compare_list(phone, "Arroz"), "unitPrice", "isStale", "isCheapest")

        assert prices == [("5.00", False, True), ("1.00", True, False)]

    @pytest.mark.parametrize("price", [None, "0.00"])
    def test_unpriced_or_free_item_is_ignored(self, phone, price):
        buy_at_store(phone, "Ipê", {"Arroz": "5.00"}, days_ago=9)
        buy_at_store(phone, "Ipê", {"Arroz": price, "Sal": "2.00"})

        assert get_prices(compare_list(phone, "Arroz"), "unitPrice") == [("5.00",)]

    def test_barcode_decides_when_both_have_one(self, phone):
        buy_at_store(phone, "Ipê", {"Integral": "5.00"}, barcode=BARCODE)
        buy_at_store(phone, "Buriti", {"Leite": "4.00"}, barcode="78900004")

        comparison = compare_list(phone, "Leite", barcode=BARCODE)

        assert get_prices(comparison, "unitPrice") == [("5.00",)]

    def test_prices_of_other_users_are_excluded(self, phone, other_user_phone):
        buy_at_store(other_user_phone, "Ipê", {"Arroz": "5.00"})

        assert get_prices(compare_list(phone, "Arroz")) == []


class TestUnits:
    def test_grams_are_priced_per_kilogram(self, phone):
        buy_at_store(phone, "Ipê", {"Queijo": "40.01"}, unit="kg")

        comparison = compare_list(phone, "Queijo", quantity="500", unit="g")

        assert get_prices(comparison, "unitPrice", "lineTotal") == [("40.01", "20.01")]

    def test_prices_in_another_unit_are_compared_with_each_other(self, phone):
        buy_at_store(phone, "Ipê", {"Tomate": "7.00"}, unit="kg")
        buy_at_store(phone, "Buriti", {"Tomate": "6.00"}, unit="kg")

        first, second = compare_list(phone, "Tomate")["items"][0]["otherUnitPrices"]

        assert (first["storeName"], first["otherUnit"]) == ("Buriti", "kg")
        assert (first["isCheapest"], second["isCheapest"]) == (True, False)

    def test_prices_in_another_unit_count_in_no_total(self, phone):
        buy_at_store(phone, "Ipê", {"Tomate": "7.00"}, unit="kg")

        comparison = compare_list(phone, "Tomate")

        assert (get_prices(comparison), comparison["stores"]) == ([], [])

    @pytest.mark.parametrize(
        ("pack_size", "expected_price"),
        [({"quantity": "30", "unit": "un"}, "0.20"), ({"quantity": "1", "unit": "kg"}, "6.00")],
    )
    def test_distant_price_of_unknown_size_is_not_compared(self, phone, pack_size, expected_price):
        buy_at_store(phone, "Buriti", {"Arroz": "22.00"})
        import_linked_line(phone, "6", {"packSize": pack_size})

        comparison = compare_list(phone, "Arroz")

        assert get_prices(comparison, "unitPrice") == [(expected_price,)]
        assert comparison["items"][0]["otherUnitPrices"][0]["isSizeUnknown"] is True

    def test_typed_price_close_to_a_measured_pack_is_compared_with_it(self, phone):
        buy_at_store(phone, "Buriti", {"Café": "22.50"})
        import_linked_line(phone, "24", {"name": "Café", "packSize": HALF_KILOGRAM})

        assert get_prices(compare_list(phone, "Café"), "unitPrice") == [("22.50",), ("24.00",)]

    def test_typed_price_close_to_a_counted_pack_is_compared_with_it(self, phone):
        buy_at_store(phone, "Buriti", {"Ovos": "21.00"})
        import_linked_line(
            phone, "24", {"name": "Ovos", "packSize": {"quantity": "30", "unit": "un"}}
        )

        assert get_prices(compare_list(phone, "Ovos"), "unitPrice") == [("0.70",), ("0.80",)]

    def test_price_of_a_possibly_smaller_pack_does_not_beat_a_measured_pack(self, phone):
        buy_at_store(phone, "Buriti", {"Café": "17.00"})
        import_linked_line(phone, "24", {"name": "Café", "packSize": HALF_KILOGRAM})

        assert compare_list(phone, "Café")["ranking"] is None

    def test_barcode_gives_the_size_of_a_typed_price(self, phone):
        buy_at_store(phone, "Buriti", {"Arroz": "3.00"}, barcode=BARCODE)
        import_linked_line(phone, "6", {"barcode": BARCODE, "packSize": HALF_KILOGRAM})

        assert get_prices(compare_list(phone, "Arroz"), "unitPrice") == [("3.00",), ("6.00",)]

    def test_name_gives_the_size_of_a_typed_price(self, phone):
        buy_at_store(phone, "Buriti", {"Café 250 g": "17.00"}, days_ago=1)
        import_linked_line(phone, "24", {"name": "Café 250 g", "packSize": HALF_KILOGRAM})

        prices = get_prices(compare_list(phone, "Café 250 g"), "unitPrice")

        assert prices == [("24.00",), ("34.00",)]

    def test_one_measured_pack_does_not_displace_two_typed_prices(self, phone):
        buy_at_store(phone, "Buriti", {"Arroz": "22.00"})
        buy_at_store(phone, "Cerrado", {"Arroz": "23.00"})
        import_linked_line(phone, "6", {"packSize": HALF_KILOGRAM})

        assert get_prices(compare_list(phone, "Arroz"), "unitPrice") == [("22.00",), ("23.00",)]

    def test_stale_measured_pack_does_not_displace_a_recent_price(self, phone):
        last_year = get_current_time() - timedelta(days=365)
        import_linked_line(phone, "6", {"packSize": HALF_KILOGRAM}, issued_at=last_year)
        buy_at_store(phone, "Buriti", {"Arroz": "22.00"})

        assert get_prices(compare_list(phone, "Arroz"), "unitPrice") == [("22.00",)]

    def test_single_piece_is_compared_with_the_pieces_of_a_case(self, phone):
        buy_at_store(phone, "Buriti", {"Soda": "3.50"})
        import_linked_line(
            phone, "24", {"name": "Soda", "packSize": {"quantity": "12", "unit": "un"}}
        )

        assert get_prices(compare_list(phone, "Soda"), "unitPrice") == [("2.00",), ("3.50",)]

    def test_small_pack_is_not_priced_as_one_piece(self, phone):
        buy_at_store(phone, "Buriti", {"Papel": "5.50"})
        import_linked_line(
            phone, "19.90", {"name": "Papel", "packSize": {"quantity": "12", "unit": "un"}}
        )

        assert get_prices(compare_list(phone, "Papel"), "unitPrice") == [("1.66",)]

    def test_pack_size_gives_price_of_contents(self, phone):
        import_linked_line(
            phone, "20", {"name": "Ovos", "packSize": {"quantity": "30", "unit": "un"}}
        )

        comparison = compare_list(phone, "Ovos", quantity="30")

        assert get_prices(comparison, "unitPrice", "lineTotal") == [("0.67", "20.00")]

    def test_small_pack_is_scaled_to_latest_pack(self, phone):
        small_pack, large_pack = ({"packSize": {"quantity": size, "unit": "kg"}} for size in "15")
        yesterday = get_current_time() - timedelta(days=1)
        import_linked_line(phone, "6", small_pack, cnpj="00333444000100", issued_at=yesterday)
        import_linked_line(phone, "25", large_pack)

        comparison = compare_list(phone, "Arroz")

        assert get_prices(comparison, "unitPrice") == [("25.00",), ("30.00",)]
        assert comparison["items"][0]["packQuantity"] == "5"


class TestRanking:
    def test_missing_prices_do_not_make_store_cheaper(self, phone):
        buy_at_store(phone, "Ipê", {"Arroz": "5.00", "Carne": "40.00"})
        buy_at_store(phone, "Buriti", {"Arroz": "6.00"})

        comparison = compare_list(phone, "Arroz", "Carne")

        assert get_common_totals(comparison) == [("Ipê", "5.00"), ("Buriti", "6.00")]
        assert comparison["ranking"]["lead"] == "1.00"

    def test_store_total_reports_its_coverage(self, phone):
        buy_at_store(phone, "Ipê", {"Arroz": "5.00", "Carne": "40.00"})

        (store,) = compare_list(phone, "Arroz", "Carne", "Sal", quantity="2")["stores"]

        assert (store["total"], store["itemCount"]) == ("90.00", 2)

    def test_store_with_little_in_common_is_not_ranked(self, phone):
        buy_at_store(phone, "Ipê", {"Arroz": "5.00", "Sal": "2.00", "Pão": "3.00"})
        buy_at_store(phone, "Buriti", {"Arroz": "6.00", "Sal": "2.00", "Pão": "3.00"})
        buy_at_store(phone, "Padaria", {"Pão": "1.00"})

        totals = get_common_totals(compare_list(phone, "Arroz", "Sal", "Pão"))

        assert totals == [("Ipê", "10.00"), ("Buriti", "11.00"), ("Padaria", None)]

    def test_stores_with_nothing_in_common_have_no_ranking(self, phone):
        buy_at_store(phone, "Ipê", {"Arroz": "5.00"})
        buy_at_store(phone, "Buriti", {"Sal": "2.00"})

        assert compare_list(phone, "Arroz", "Sal")["ranking"] is None

    def test_stale_price_does_not_decide_ranking(self, phone):
        buy_at_store(phone, "Ipê", {"Arroz": "5.00", "Carne": "40.00"})
        buy_at_store(phone, "Buriti", {"Arroz": "6.00"})
        buy_at_store(phone, "Buriti", {"Carne": "20.00"}, days_ago=400)

        totals = get_common_totals(compare_list(phone, "Arroz", "Carne"))

        assert totals == [("Ipê", "5.00"), ("Buriti", "6.00")]

    def test_ranking_on_stale_prices_is_marked(self, phone):
        buy_at_store(phone, "Ipê", {"Arroz": "5.00"}, days_ago=100)
        buy_at_store(phone, "Buriti", {"Arroz": "6.00"}, days_ago=100)

        assert compare_list(phone, "Arroz")["ranking"]["isStale"] is True

    def test_tie_names_both_stores(self, phone):
        buy_at_store(phone, "Ipê", {"Arroz": "5.00"})
        buy_at_store(phone, "Buriti", {"Arroz": "5.00"})

        assert len(compare_list(phone, "Arroz")["ranking"]["cheapestStoreIds"]) == 2

    def test_split_saving_is_measured_against_cheapest_store(self, phone):
        buy_at_store(phone, "Ipê", {"Arroz": "5.00", "Sal": "2.50"})
        buy_at_store(phone, "Buriti", {"Arroz": "9.00", "Sal": "2.00"})

        assert compare_list(phone, "Arroz", "Sal", quantity="2")["ranking"]["splitSaving"] == "1.00"


def test_comparison_takes_one_query_besides_authentication(phone, query_log):
    for store_name in ("Ipê", "Buriti"):
        buy_at_store(phone, store_name, {"Arroz": "5.00", "Sal": "2.00"})
    compare_list(phone, "Arroz", "Sal")
    query_log.clear()

    phone.get("/comparison")

    assert len(query_log) == 2
