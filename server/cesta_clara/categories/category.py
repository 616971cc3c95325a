from enum import StrEnum


class Category(StrEnum):
    PRODUCE = "produce"
    MEAT = "meat"
    DAIRY = "dairy"
    BAKERY = "bakery"
    PANTRY = "pantry"
    SNACKS = "snacks"
    FROZEN = "frozen"
    BEVERAGES = "beverages"
    CLEANING = "cleaning"
    PERSONAL_CARE = "personal_care"
    PET = "pet"
    OTHER = "other"
