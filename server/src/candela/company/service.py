from candela.company.models import Company
from candela.company.schemas import CompanyInput
from candela.database import session
from candela.notifications.events import publish_event
from candela.sync.revisions import allocate_revision


def get_company() -> Company:
    return session.get_one(Company, 1)


def update_company(company_input: CompanyInput) -> Company:
    # A sync page carries the profile whenever the revision has advanced.
    allocate_revision()
    company = get_company()
    for name, value in company_input:
        setattr(company, name, value)
    publish_event("sync")
    return company
