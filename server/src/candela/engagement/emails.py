"""The emails that tell a member about a client's activity.

They hold no link to the client's page, because the member's click would count as an open.
"""

from candela.engagement.models import ResponseRecord
from candela.mail.service import queue_email
from candela.quotations.models import Quotation
from candela.rupees import format_rupees


def queue_first_open_email(quotation: Quotation) -> None:
    summary = f"{get_client_name(quotation)} opened {quotation.number}"
    paragraphs = [
        f"{summary} ({format_rupees(quotation.grand_total)}) for the first time.",
        "Open the quotation's Engagement tab in Candela to see what they looked at.",
    ]
    queue_owner_email(quotation, summary, paragraphs)


def queue_response_email(quotation: Quotation, record: ResponseRecord) -> None:
    is_accepted = record.kind == "accepted"
    action = "accepted" if is_accepted else "asked for changes to"
    summary = f"{get_client_name(quotation)} {action} {quotation.number}"
    paragraphs = [f"{summary} ({format_rupees(record.grand_total)})."]
    if record.note:
        paragraphs.append(f"Their note:\n{record.note}")
    paragraphs.append(
        "Confirm the order, then mark the quotation won in Candela."
        if is_accepted
        else "Edit the quotation in Candela. Their link shows the changes once you save them."
    )
    queue_owner_email(quotation, summary, paragraphs)


def queue_owner_email(quotation: Quotation, subject: str, paragraphs: list[str]) -> None:
    if quotation.customer and quotation.customer.phone:
        paragraphs = [*paragraphs, f"Their phone: {quotation.customer.phone}"]
    queue_email(quotation.owner, subject, "\n\n".join(paragraphs))


def get_client_name(quotation: Quotation) -> str:
    return quotation.customer.name if quotation.customer else "Your client"
