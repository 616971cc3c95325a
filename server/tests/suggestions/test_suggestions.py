from datetime import timedelta


def read_suggestions(phone):
    return phone.get("/suggestions").json["items"]


def test_most_often_bought_item_is_first(phone):
    phone.buy_items({"name": "Arroz"}, {"name": "Leite"})
    phone.buy_items({"name": "Leite"})

    assert [item["name"] for item in read_suggestions(phone)] == ["Leite", "Arroz"]


def test_spellings_of_a_name_are_one_suggestion_with_the_latest_details(phone):
    phone.buy_items({"name": "acucar"}, age=timedelta(days=2))
    phone.buy_items({"name": "Açúcar", "unit": "kg"})

    assert read_suggestions(phone) == [
        {"name": "Açúcar", "barcode": None, "unit": "kg", "category": "pantry", "count": 2}
    ]


def test_items_of_another_user_are_not_suggested(phone, other_user_phone):
    phone.buy_items({"name": "Arroz"})

    assert read_suggestions(other_user_phone) == []
