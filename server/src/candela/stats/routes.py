from apiflask import APIBlueprint

from candela.auth.guards import require_admin
from candela.clock import get_current_time
from candela.stats import service
from candela.stats.schemas import Dashboard, DashboardQuery

blueprint = APIBlueprint("stats", __name__)


@blueprint.get("/dashboard")
@require_admin
@blueprint.input(DashboardQuery, location="query", arg_name="query")
@blueprint.output(Dashboard)
def get_dashboard(query: DashboardQuery) -> Dashboard:
    return service.get_dashboard(query.period, get_current_time())
