"""The declarative base of all models, and the column types that they share."""

from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from typing import Annotated, ClassVar

from sqlalchemy import CheckConstraint, DateTime, Enum, MetaData, Numeric, Text
from sqlalchemy.orm import DeclarativeBase, mapped_column

MoneyColumn = Annotated[Decimal, mapped_column(Numeric(16, 2))]
QuantityColumn = Annotated[Decimal, mapped_column(Numeric(9, 4))]


def _get_enum_values(enum_class: type[StrEnum]) -> list[str]:
    return [member.value for member in enum_class]


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(referred_table_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map: ClassVar = {
        str: Text,
        datetime: DateTime(timezone=True),
        StrEnum: Enum(StrEnum, native_enum=False, length=20, values_callable=_get_enum_values),
    }


def build_enum_constraint(column_name: str, enum_class: type[StrEnum]) -> CheckConstraint:
    values = ", ".join(f"'{member}'" for member in enum_class)
    return CheckConstraint(f"{column_name} IN ({values})", name=f"{column_name}_value")
