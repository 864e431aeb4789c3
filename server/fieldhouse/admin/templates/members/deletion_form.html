{% extends "form.html" %}
{% import "members/macros.html" as member %}

{% block back_link %}{{ ui.back_link(page.record.user.person, page.return_url) }}{% endblock %}
{% block summary %}{{ member.deletion_summary(persons, blockers) }}{% endblock %}
