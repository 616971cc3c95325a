import pytest

from cesta_clara.common.names import normalize_name
from cesta_clara.receipts.display_names import format_printed_name

NAMES = [
    ("IPÊ COMERCIO DE ALIMENTOS LTDA", "Ipê Comércio de Alimentos Ltda"),
    ("ATACADO RIO CLARO S.A.", "Atacado Rio Claro S.A."),
    ("JKL SUPERMERCADOS S/A", "JKL Supermercados S/A"),
    ("E. M. SOUZA E FILHOS - ME", "E. M. Souza e Filhos - ME"),
    ("DO VALE 24H", "Do Vale 24H"),
    ("NINA'S PADARIA", "Nina's Padaria"),
    ("VARZEA GRANDE", "Várzea Grande"),
    ("MIRASSOL D'OESTE", "Mirassol D'Oeste"),
    ("MiniPreço do Zé", "MiniPreço do Zé"),
]


@pytest.mark.parametrize(("printed", "expected"), NAMES)
def test_printed_name_is_formatted_for_display(printed, expected):
    assert format_printed_name(printed) == expected


@pytest.mark.parametrize("printed", [printed for printed, _ in NAMES])
def test_formatting_keeps_the_normalized_name(printed):
    assert normalize_name(format_printed_name(printed)) == normalize_name(printed)
