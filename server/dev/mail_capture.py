import re
from contextlib import nullcontext
from dataclasses import dataclass
from pathlib import Path
from typing import Self

from fieldhouse.core.clock import get_current_time
from fieldhouse.mail.sender import RenderedMail


@dataclass(frozen=True)
class CapturingMailSender:
    """Write each mail to `output_directory` and print its subject and links."""

    output_directory: Path

    def open_connection(self) -> nullcontext[Self]:
        return nullcontext(self)

    async def send_mail(self, mail: RenderedMail) -> None:
        self.output_directory.mkdir(parents=True, exist_ok=True)
        path = self.output_directory / f"{get_current_time():%Y%m%d-%H%M%S-%f}.html"
        path.write_text(mail.html, encoding="utf-8")
        links = [*re.findall(r"\w+://\S+", mail.text), path.as_uri()]
        print(f"Mail to {mail.recipient}: {mail.subject}", *links, sep="\n  ", flush=True)
