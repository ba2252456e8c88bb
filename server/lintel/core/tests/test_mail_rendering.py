from lintel.core.mail_rendering import render_mail
from lintel.core.tests.factories import PendingMailFactory


def render_message(**context):
    return render_mail(PendingMailFactory.build(context=context))


def test_subject_has_no_line_break():
    message = render_message(visitor_name="Ana\r\nBcc: x@example.com")

    assert message.subject == "Ana Bcc: x@example.com has arrived"


def test_subject_is_not_escaped():
    assert render_message(visitor_name="O'Neil & Co").subject == "O'Neil & Co has arrived"


def test_text_part_is_not_escaped():
    assert "checked in O'Neil & Co" in render_message(visitor_name="O'Neil & Co").body


def test_html_part_escapes_heading_and_message():
    html = render_message(visitor_name="<b>Ana</b>").alternatives[0].content

    assert html.count("&lt;b&gt;Ana&lt;/b&gt;") == 2


def test_unsubscribe_url_becomes_header():
    message = render_message(unsubscribe_url="https://example.com/unsubscribe")

    assert message.extra_headers["List-Unsubscribe"] == "<https://example.com/unsubscribe>"
