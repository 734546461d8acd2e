from dataclasses import dataclass
from urllib.parse import quote

from candela.company.models import Company
from candela.phones import get_whatsapp_number
from candela.team.models import User


@dataclass(frozen=True, slots=True)
class Contact:
    """Whom a page tells the client to contact."""

    name: str
    role: str
    phone: str | None
    email: str | None
    whatsapp_number: str | None

    @property
    def initials(self) -> str:
        return "".join(word[0] for word in self.name.split()[:2]).upper()

    def get_whatsapp_url(self, message: str) -> str:
        return f"https://wa.me/{self.whatsapp_number}?text={quote(message, safe='')}"


def build_contact(member: User | None, company: Company) -> Contact:
    """Return the member's contact, or the company's if the member is unknown or disabled.

    A member's email address is their sign-in name, so only the company's is ever shown.
    """
    if member is not None and member.active:
        name, role, phone = member.name, "Your lighting consultant", member.phone or company.phone
    else:
        name, role, phone = company.name or "our showroom", "Here to help", company.phone
    return Contact(name, role, phone, company.email, get_whatsapp_number(phone) if phone else None)
