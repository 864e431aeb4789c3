"""Every view of the back office. A group's tabs keep this order."""

from fieldhouse.admin.accounts.own_account import OwnAccountView
from fieldhouse.admin.accounts.views import AdminAccountView
from fieldhouse.admin.audit_log.views import AuditLogView
from fieldhouse.admin.billing.financial_aid import FinancialAidView
from fieldhouse.admin.billing.invoices import InvoiceView
from fieldhouse.admin.billing.payments import PaymentView
from fieldhouse.admin.billing.promo_codes import PromoCodeView
from fieldhouse.admin.billing.refunds import RefundView
from fieldhouse.admin.billing.statements import StatementView
from fieldhouse.admin.branches.branches import BranchView
from fieldhouse.admin.branches.center import CenterView
from fieldhouse.admin.branches.membership_types import MembershipTypeView
from fieldhouse.admin.branches.updates import BranchUpdateView
from fieldhouse.admin.check_in.views import CheckInView
from fieldhouse.admin.core.views import View
from fieldhouse.admin.dashboard.page import DashboardView
from fieldhouse.admin.member_import.views import MemberImportView
from fieldhouse.admin.members.call_lists import CallListView
from fieldhouse.admin.members.deletion_requests import DeletionRequestView
from fieldhouse.admin.members.households import HouseholdView
from fieldhouse.admin.members.logins import LoginView
from fieldhouse.admin.members.people import PersonView
from fieldhouse.admin.members.safety_sheets import SafetySheetView
from fieldhouse.admin.members.suggestions import SuggestionView
from fieldhouse.admin.messages.views import MessageView
from fieldhouse.admin.registrations.rosters import RosterView
from fieldhouse.admin.registrations.signed_forms import SignedFormView
from fieldhouse.admin.registrations.views import RegistrationView, RentalView
from fieldhouse.admin.registrations.weekly_bookings import WeeklyBookingView
from fieldhouse.admin.reports.attendance import AttendanceReportView
from fieldhouse.admin.reports.cash_up import CashUpReportView
from fieldhouse.admin.reports.enrollment import EnrollmentReportView
from fieldhouse.admin.reports.memberships import MembershipReportView
from fieldhouse.admin.reports.revenue import RevenueReportView
from fieldhouse.admin.reports.unpaid import UnpaidReportView
from fieldhouse.admin.reports.visits import VisitReportView
from fieldhouse.admin.staff.incidents import IncidentView
from fieldhouse.admin.staff.pickup_alerts import PickupAlertView
from fieldhouse.admin.staff.safety_sheet_log import SafetySheetLogView
from fieldhouse.admin.staff.tasks import TaskView
from fieldhouse.admin.status.views import SystemStatusView
from fieldhouse.admin.timetable.calendar import CalendarView
from fieldhouse.admin.timetable.classes import ClassView
from fieldhouse.admin.timetable.closures import ClosureView
from fieldhouse.admin.timetable.drafts import DraftView
from fieldhouse.admin.timetable.forms import FormView
from fieldhouse.admin.timetable.holidays import HolidayView
from fieldhouse.admin.timetable.occurrences import OccurrenceView
from fieldhouse.admin.timetable.offerings import EventView, ProgramView
from fieldhouse.admin.timetable.program_groups import ProgramGroupView
from fieldhouse.admin.timetable.seasons import SeasonView
from fieldhouse.admin.timetable.spaces import SpaceView

VIEWS: list[View] = [
    DashboardView(),
    CheckInView(),
    HouseholdView(),
    PersonView(),
    SafetySheetView(),
    LoginView(),
    CallListView(),
    DeletionRequestView(),
    MemberImportView(),
    SuggestionView(),
    CalendarView(),
    OccurrenceView(),
    ClosureView(),
    HolidayView(),
    ProgramView(),
    ProgramGroupView(),
    ClassView(),
    EventView(),
    DraftView(),
    SeasonView(),
    SpaceView(),
    FormView(),
    RegistrationView(),
    RosterView(),
    WeeklyBookingView(),
    RentalView(),
    SignedFormView(),
    InvoiceView(),
    PaymentView(),
    RefundView(),
    PromoCodeView(),
    FinancialAidView(),
    StatementView(),
    MessageView(),
    BranchUpdateView(),
    TaskView(),
    IncidentView(),
    PickupAlertView(),
    SafetySheetLogView(),
    RevenueReportView(),
    CashUpReportView(),
    UnpaidReportView(),
    MembershipReportView(),
    EnrollmentReportView(),
    AttendanceReportView(),
    VisitReportView(),
    BranchView(),
    MembershipTypeView(),
    CenterView(),
    AdminAccountView(),
    AuditLogView(),
    SystemStatusView(),
    OwnAccountView(),
]
