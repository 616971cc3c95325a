from decimal import Decimal

from hypothesis import given
from hypothesis import strategies as st

from cesta_clara.purchases.allocation import allocate_total

amounts = st.decimals(min_value=0, max_value=10**9, places=2)


@given(amounts, st.lists(amounts, min_size=1))
def test_parts_add_up_to_the_total(total, line_totals):
    assert sum(allocate_total(total, line_totals)) == total


@given(st.lists(amounts, min_size=1))
def test_lines_are_unchanged_without_a_discount(line_totals):
    assert allocate_total(sum(line_totals, Decimal(0)), line_totals) == line_totals
