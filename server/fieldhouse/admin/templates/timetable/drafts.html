{% extends "form.html" %}
{% import "timetable/parts.html" as parts %}

{% block back_link %}{% endblock %}
{% block subtitle %}A draft holds its rooms, but members can't see it yet.{% endblock %}

{% block actions %}
{% if listings and not page.is_destructive %}{{ ui.button_link("Delete drafts", build_view_url("drafts", "delete", branch=page.branch.id), "destructive") }}{% endif %}
{% endblock %}

{% block content %}
{{ parts.branch_chips(context) }}
{% if listings %}{{ super() }}{% else %}{{ ui.empty_state("Copy a season, or save a program, class or event as a draft.", "No drafts") }}{% endif %}
{% endblock %}

{% block form_fields %}
<div class="field wide-field">
  {{ parts.selection_buttons("listing_ids") }}
  {% call(listing) ui.table(["Draft", "When", "Status", "Details"], listings, numeric=["Details"]) %}
    {% set kind = listing.kind | default("class") %}
    <td>
      {% call parts.row_checkbox("listing_ids", listing.id, listing.id in (form.listing_ids.data or [])) %}
        <strong>{{ listing }}</strong><small>{{ kind | label }} · {{ parts.ages(listing) }}</small>
      {% endcall %}
    </td>
    <td class="nowrap">
      {% if kind == "class" %}Through {{ listing.last_date | date }}<small>{{ listing.weekdays | weekdays }} · {{ listing.start_time | time }}</small>
      {% else %}{{ parts.date_range(listing) }}<small>{{ listing.starts_at | local_time(listing.branch.timezone) }}</small>
      {% endif %}
    </td>
    <td>{{ parts.draft_tag(listing) }}</td>
    <td class="numeric">{{ ui.record_link("classes" if kind == "class" else kind ~ "s", listing, "Open") }}</td>
  {% endcall %}
  {{ fields.messages(form.listing_ids) }}
</div>
{% if "publishes_at" in form %}{{ fields.render(form.publishes_at) }}{% endif %}
{% endblock %}
