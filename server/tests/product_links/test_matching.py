from decimal import Decimal

import pytest

from cesta_clara.common.stock import PackSize
from cesta_clara.common.units import Unit
from cesta_clara.product_links.matching import find_best_names
from cesta_clara.product_links.pack_sizes import read_contents, read_pack_size


def suggest_name(description, *candidate_names):
    (index,) = find_best_names([description], candidate_names)
    return None if index is None else candidate_names[index]


@pytest.mark.parametrize(
    ("description", "name"),
    [
        ("ARROZ VALE VERDE T1", "arroz"),
        ("QJO.MUSS.SERRA FAT", "Queijo muçarela"),
        ("QJO.MUSS.SERRA FAT", "mussarela"),
        ("L.COND.SERRA TP", "Leite condensado"),
        ("CR.LEITE SERRA", "Creme de leite"),
        ("C LEITE SERRA", "Creme de leite"),
        ("P HIG NUVEM 30M", "Papel higiênico"),
        ("ARROZ VALE VERDE T1", "Arroz branco 5 kg"),
        ("LEITE SERRA 1L", "Leite integral"),
        ("CR DENT SERRA", "Pasta de dente"),
        ("MAC.SERRA LAMEN", "Miojo"),
        ("LING.T.CALAB.SERRA", "Calabresa"),
        ("MILHO PIPOCA SERRA", "Pipoca"),
        ("REFR.PO SERRA", "Suco em pó"),
        ("MEIO ASA FGO", "Frango"),
        ("FILE PEITO FGO RESF", "Frango"),
        ("OVO BCO GRANDE", "ovos"),
        ("DETERG BRILHO LIMAO", "detergente"),
        ("FEIJAO SERRA PRETO", "feijão preto"),
        ("REQUEIJAO SERRA", "requejão"),
        ("LEITE SERRA ALTA INT", "Leite UHT Integral Serra Alta Tradicional 1L"),
    ],
)
def test_line_matches_name(description, name):
    assert suggest_name(description, name) == name


@pytest.mark.parametrize(
    ("description", "name"),
    [
        ("MOLHO TOM.SERRA", "tomate"),
        ("CR.LEITE SERRA", "leite"),
        ("C LEITE SERRA", "leite"),
        ("LEITE COND SERRA", "leite"),
        ("LEITE SERRA INTEGRAL", "leite desnatado"),
        ("ARROZ PARB.SERRA", "Arroz branco"),
        ("ARROZ SERRA T1", "Arroz integral"),
        ("ARROZ SERRA 1KG", "Arroz 5 kg"),
        ("REFR.PO SERRA", "Refrigerante"),
        ("REFR.PO SERRA", "Suco"),
        ("MAC.SERRA LAMEN", "macarrão"),
        ("OVO CODORNA C/30", "ovos"),
        ("OLEO COCO SERRA", "óleo"),
        ("CARNE SOJA SERRA", "carne"),
        ("CEBOLA FLOCOS", "cebola"),
        ("FRANGO ASSADO", "frango"),
        ("SAL GROSSO SERRA", "sal"),
        ("CAFE SOLUVEL SERRA", "café"),
        ("MILHO PIPOCA SERRA", "Milho"),
        ("BATATA DOCE KG", "batata"),
        ("SAL REFINADO", "salsicha"),
        ("COXA FGO", "coxão mole"),
        ("BISC.SERRA MANT.", "manteiga"),
        ("123", "🙂"),
    ],
)
def test_line_does_not_match_name(description, name):
    assert suggest_name(description, name) is None


# A line with a qualifier and its name, then the plain line and its name.
QUALIFIED_PRODUCTS = [
    ("TOMATE CEREJA BDJ", "Tomate cereja", "TOMATE SALADA KG", "Tomate"),
    ("LEITE SERRA ZERO LAC", "Leite sem lactose", "LEITE SERRA INT", "Leite"),
    ("LEITE SERRA S/LACT 1L", "Leite zero", "LEITE SERRA 1L", "Leite"),
    ("REFR COCA COLA 2L ZE", "Coca-Cola zero", "REFRIG COCA COLA 2L", "Coca"),
    ("COCA S/ACUC 600ML", "Coca zero", "COCA-COLA 2L", "Coca"),
    ("ACUCAR MASC SERRA", "Açúcar mascavo", "ACUCAR CRIST SERRA", "Açúcar"),
    ("BANANA DA TERRA KG", "Banana-da-terra", "BANANA PRATA KG", "Banana"),
    ("AGUA MIN SERRA C/GAS", "Água com gás", "AGUA MIN SERRA S/GAS", "Água"),
]


@pytest.mark.parametrize(("line", "name", "plain_line", "plain_name"), QUALIFIED_PRODUCTS)
def test_qualifier_must_be_on_both_sides_or_neither(line, name, plain_line, plain_name):
    assert find_best_names([line, plain_line], [name]) == [0, None]
    assert find_best_names([line, plain_line], [plain_name]) == [None, 0]


def test_most_specific_name_wins():
    assert suggest_name("FEIJAO SERRA PRETO", "Feijão", "Feijão preto") == "Feijão preto"


def test_tie_goes_to_earliest_candidate():
    assert suggest_name("ARROZ SERRA", "Arroz", "arroz") == "Arroz"


@pytest.mark.parametrize("description", ["CERV 6X350ML", "CERV 350ML C/6"])
def test_contents_of_a_multipack_are_summed(description):
    assert read_contents(description) == PackSize(Decimal(2100), Unit.ML)


@pytest.mark.parametrize(
    ("description", "quantity", "unit"),
    [
        ("REFRIG 1,5 L", "1.5", Unit.L),
        ("MANT TAB200G", "200", Unit.G),
        ("ARROZ T.5KG", "5", Unit.KG),
        ("AGUA 1.500ML", "1500", Unit.ML),
        ("CERV 6X350ML", "6", Unit.UN),
        ("CERV 350ML C/12", "12", Unit.UN),
        ("OVOS C/30", "30", Unit.UN),
        ("OVOS 20UN", "20", Unit.UN),
        ("OVOS MEIA DUZIA", "6", Unit.UN),
        ("BISC C/ 200 G", "200", Unit.G),
    ],
)
def test_read_pack_size(description, quantity, unit):
    assert read_pack_size(description) == PackSize(Decimal(quantity), unit)


@pytest.mark.parametrize("description", ["TOMATE KG", "ARROZ T1", "CAFE SERRA 50", "SAL 0G"])
def test_description_without_size_has_no_pack_size(description):
    assert read_pack_size(description) is None
