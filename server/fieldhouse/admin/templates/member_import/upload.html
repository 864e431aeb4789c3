{% extends "form.html" %}

{% block content %}
<div class="columns">
  {{ super() }}
  {% call ui.section("One row for each person", [("Download a blank file", build_view_url("member-import", "exports/template"))]) %}
    {{ ui.detail_list([
      ("Household ID", "The same for everyone in a household"),
      ("Member Number", "A number that you already have updates that person"),
      ("First Name, Last Name", "Two columns"),
      ("Date of Birth", "With all four digits of the year, like 1986-05-21"),
      ("Relationship", "self for the head; spouse, child or other"),
      ("Email, Phone", "Two columns, which can be left empty"),
      ("Membership Type", "The name of one of your membership types"),
      ("Home Branch", context.branches | join(", ") or "Add a branch first"),
    ]) }}
  {% endcall %}
</div>
{% endblock %}
