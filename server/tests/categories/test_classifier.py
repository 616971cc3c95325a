import pytest
from hypothesis import given
from hypothesis import strategies as st

from cesta_clara.categories.category import Category
from cesta_clara.categories.classifier import assign_category
from tests.support.factories import build_update


@pytest.mark.parametrize(
    ("name", "expected"),
    [
        ("MOLHO TOM.", "pantry"),
        ("SUCO DE LARANJA", "beverages"),
        ("DETERG LIMAO", "cleaning"),
        ("BISC LEITE CONDENSADO", "snacks"),
        ("Pão de cachorro-quente", "bakery"),
    ],
)
def test_first_product_word_outweighs_flavour(name, expected):
    assert assign_category(name) == expected


@pytest.mark.parametrize(
    ("name", "expected"),
    [
        ("Leite de coco", "pantry"),
        ("AG.SANIT.BRANCA 2L", "cleaning"),
        ("BATATA SERRA PALHA", "pantry"),
        ("BROCOLIS SERRA CONG", "frozen"),
    ],
)
def test_phrase_outweighs_its_first_word(name, expected):
    assert assign_category(name) == expected


@pytest.mark.parametrize(
    ("name", "expected"),
    [
        ("QJO.PRATO", "dairy"),
        ("SACO PLIXO 50L", "cleaning"),
        ("CREM LT SERRA", "dairy"),
        ("DESINFET", "cleaning"),
        ("DETERGNEUTRO500ML", "cleaning"),
    ],
)
def test_abbreviation_is_recognized(name, expected):
    assert assign_category(name) == expected


@pytest.mark.parametrize(
    ("name", "expected"), [("SAB YPE", "cleaning"), ("SAB DOVE", "personal_care")]
)
def test_brand_settles_ambiguous_abbreviation(name, expected):
    assert assign_category(name) == expected


def test_complete_word_is_not_an_abbreviation():
    assert assign_category("Sal") == "pantry"


def test_animal_word_makes_any_product_pet():
    assert assign_category("SHAMPOO P/CAES") == "pet"


def test_unknown_name_is_other():
    assert assign_category("Xyzw") == "other"


def test_tags_outweigh_name():
    assert assign_category("Morango", ["en:beverages", "en:dairies"]) == "dairy"


def test_unknown_tags_fall_back_to_name():
    assert assign_category("Morango", ["pt:outros"]) == "produce"


@given(st.text())
def test_any_name_gets_a_category(name):
    assert assign_category(name) in list(Category)


def test_list_item_category_uses_tags(phone):
    phone.add_item(name="Morango", categoryTags=["en:yogurts"])

    assert phone.read_list_items()[0]["category"] == "dairy"


def test_list_item_category_follows_rename(phone):
    item = phone.add_item(name="Leite")

    phone.apply(build_update(item, name="Alface"))

    assert phone.read_list_items()[0]["category"] == "produce"
