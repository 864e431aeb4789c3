from fieldhouse.core.schemas import ResponseModel


class StaffCountsResponse(ResponseModel):
    # Open or in review, among the incidents that the caller may see.
    unresolved_incident_count: int
    open_task_count: int
    overdue_task_count: int
