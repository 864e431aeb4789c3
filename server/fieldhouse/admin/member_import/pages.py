"""The forms of an import. Each only records a request, which the worker then carries out."""

from starlette.datastructures import UploadFile
from wtforms import FileField, Form

from fieldhouse.admin.core.record_pages import ListAction, RecordAction
from fieldhouse.core.errors import InvalidInputError
from fieldhouse.core.i18n import _
from fieldhouse.core.schemas import MAX_NAME_LENGTH
from fieldhouse.member_import.models import ImportStatus, MemberImport
from fieldhouse.member_import.processing import (
    MAPPABLE_STATUSES,
    request_import,
    request_invitations,
)


class UploadForm(Form):
    file = FileField(
        "Member file",
        description="A CSV file in UTF-8, or an Excel workbook (.xlsx), up to 10 MB.",
        render_kw={"accept": ".csv,.tsv,.txt,.xlsx"},
    )


class UploadMemberFile(ListAction[MemberImport, UploadForm]):
    slug = "new"
    label = "Upload member file"
    submit_label = "Upload and preview"
    success_message = ""
    form_class = UploadForm
    template = "member_import/upload.html"

    def get_description(self) -> str:
        return "You'll see a preview before anything changes, and nobody gets mail yet."

    async def submit(self, form: UploadForm) -> None:
        file = form.file.data
        if not isinstance(file, UploadFile) or not file.filename:
            raise InvalidInputError({"file": _("Choose a file.")})
        branch_ids = [branch.id for branch in self.context.branches]
        member_import = MemberImport(
            # The end of a long name is kept, because its extension selects the file format.
            file_name="".join(filter(str.isprintable, file.filename))[-MAX_NAME_LENGTH:],
            content=await file.read(),
            branch_ids=None if self.context.account.has_all_branches else branch_ids,
        )
        await self.add_record(member_import)


class ConfirmImport(RecordAction[MemberImport, Form]):
    slug = "confirm"
    label = "Import members"
    success_message = ""
    form_class = Form
    is_in_header = False

    def is_available(self) -> bool:
        # Available after READY too, so that a duplicate POST redirects to the progress page.
        return self.record.status not in (
            ImportStatus.CHECKING,
            ImportStatus.NEEDS_MAPPING,
            ImportStatus.FAILED,
        )

    def describe_change(self, form: Form) -> str:
        return self.record.describe_outcomes()

    async def submit(self, form: Form) -> None:
        await request_import(self.session, import_id=self.record.id)


class InviteImportedAdults(RecordAction[MemberImport, Form]):
    slug = "invite"
    label = "Invite adults"
    submit_label = "Send invitations"
    success_message = ""
    form_class = Form

    def is_available(self) -> bool:
        return self.record.status == ImportStatus.IMPORTED and self.record.invitee_count > 0

    def get_description(self) -> str:
        return (
            "Every adult in this file who has an email address and no login yet "
            f"({self.record.invitee_count:,} in all) gets a mail with a link to choose a password. "
            "Sent mail can't be taken back."
        )

    async def submit(self, form: Form) -> None:
        await request_invitations(self.session, import_id=self.record.id)


class DiscardImport(RecordAction[MemberImport, Form]):
    slug = "delete"
    label = "Discard file"
    success_message = "File discarded."
    form_class = Form
    is_destructive = True

    def is_available(self) -> bool:
        return self.record.status in (*MAPPABLE_STATUSES, ImportStatus.FAILED)

    def get_description(self) -> str:
        return f"Discard “{self.record}”? Nothing from it was imported."

    async def submit(self, form: Form) -> None:
        await self.session.delete(self.record)
        self.return_url = self.view.url
