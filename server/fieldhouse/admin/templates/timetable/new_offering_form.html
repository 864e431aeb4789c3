{% extends "timetable/offering_form.html" %}
{% import "timetable/parts.html" as parts %}

{% block summary %}{{ parts.branch_chips(context) }}{% endblock %}

{% block submit_buttons %}
{{ super() }}
<button class="button secondary" name="is_draft" value="y">Save as draft</button>
{% endblock %}
