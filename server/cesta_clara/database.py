"""The declarative base, and access to the current request's transaction.

A route or task commits once, at its end. Services only execute statements.
"""

from collections.abc import Mapping, Sequence
from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from typing import Annotated, Any, ClassVar

from flask import Flask
from flask_sqlalchemy import SQLAlchemy
from sqlalchemy import (
    URL,
    CheckConstraint,
    CursorResult,
    DateTime,
    Enum,
    Executable,
    MetaData,
    Numeric,
    Text,
    make_url,
)
from sqlalchemy.orm import DeclarativeBase, mapped_column

CONNECT_TIMEOUT_SECONDS = 5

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


db = SQLAlchemy(metadata=Base.metadata)


def build_enum_constraint(column_name: str, enum_class: type[StrEnum]) -> CheckConstraint:
    values = ", ".join(f"'{member}'" for member in enum_class)
    return CheckConstraint(f"{column_name} IN ({values})", name=f"{column_name}_value")


def parse_database_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


def init_database(app: Flask, database_url: str) -> None:
    app.config["SQLALCHEMY_DATABASE_URI"] = parse_database_url(database_url)
    app.config["SQLALCHEMY_ENGINE_OPTIONS"] = {
        # Parameters are the users' data, and an exception's text reaches the logs.
        "hide_parameters": True,
        # Otherwise the first request of each process fails after PostgreSQL has restarted.
        "pool_pre_ping": True,
        "connect_args": {"connect_timeout": CONNECT_TIMEOUT_SECONDS},
    }
    db.init_app(app)


def execute(
    statement: Executable,
    parameters: Mapping[str, Any] | Sequence[Mapping[str, Any]] | None = None,
) -> CursorResult[*tuple[Any, ...]]:
    """Run `statement` in the current transaction, returning plain rows instead of ORM objects."""
    return db.session.connection().execute(statement, parameters)
