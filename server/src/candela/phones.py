import phonenumbers

DEFAULT_REGION = "IN"


def get_whatsapp_number(phone: str | None) -> str | None:
    """Return the international digits that a wa.me link takes, or None for an invalid number."""
    try:
        number = phonenumbers.parse(phone or "", DEFAULT_REGION)
    except phonenumbers.NumberParseException:
        return None
    if not phonenumbers.is_valid_number(number):
        return None
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164).lstrip("+")
