from functools import cache
from typing import Any
from zoneinfo import available_timezones

from pydantic import EmailStr, Field, field_validator
from pydantic_core import PydanticCustomError

from candela.company.gstin import is_valid_gstin
from candela.schemas import Address, LongText, MediaUrl, Phone, Reply, RequiredText, Schema, Text

_get_time_zones = cache(available_timezones)


class Company(Reply):
    name: str
    logo_url: str | None
    address: str
    phone: str | None
    email: str | None
    gstin: str | None
    time_zone: str
    default_terms: str
    default_validity_days: int


class CompanyInput(Schema):
    name: RequiredText
    logo_url: MediaUrl | None = None
    address: Address = ""
    phone: Phone | None = None
    email: EmailStr | None = None
    gstin: Text | None = None
    time_zone: Text = "Asia/Kolkata"
    default_terms: LongText = ""
    default_validity_days: int = Field(default=30, ge=1, le=365)

    @field_validator("phone", "email", "gstin", mode="before")
    @classmethod
    def convert_blank_to_none(cls, value: Any) -> Any:
        return value.strip() or None if isinstance(value, str) else value

    @field_validator("gstin")
    @classmethod
    def check_gstin(cls, gstin: str | None) -> str | None:
        if gstin is None:
            return None
        normalized = "".join(gstin.split()).upper()
        if not is_valid_gstin(normalized):
            raise PydanticCustomError("gstin", "This GSTIN is not valid. Check each character.")
        return normalized

    @field_validator("time_zone")
    @classmethod
    def check_time_zone(cls, time_zone: str) -> str:
        if time_zone not in _get_time_zones():
            raise PydanticCustomError("time_zone", "Choose a time zone such as Asia/Kolkata.")
        return time_zone
