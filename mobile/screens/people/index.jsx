import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { Button, ListRow, Panel, QueryView, Text } from "@/components/base";
import { useCommunityWrite } from "@/components/community/useCommunityWrite";
import Avatar from "@/components/entities/Avatar";
import Page from "@/components/navigation/Page";
import { useAccount } from "@/context/account";
import { useGo } from "@/hooks/useGo";
import { peopleQuery, setBlocked } from "@/interfaces/routes/community";

function PersonRow({ person: { displayName }, ...row }) {
    return <ListRow leading={<Avatar name={displayName} size={38} />} title={displayName} {...row} />;
}

function AuthorRow({ person, subtitle }) {
    const go = useGo();
    return <PersonRow person={person} subtitle={subtitle} onPress={() => go("Author", { authorId: person.id })} />;
}

function BlockedRow({ person }) {
    const { t } = useTranslation("community");
    const unblock = useCommunityWrite(() => setBlocked(person.id, false), {
        done: t("block.undone", { name: person.displayName }),
    });
    const button = (
        <Button
            compact
            variant="outlined"
            label={t("block.undo")}
            loading={unblock.isPending}
            onPress={() => unblock.mutate()}
        />
    );
    return <PersonRow person={person} trailing={button} />;
}

function Group({ name, people, Person }) {
    const { t } = useTranslation("community");
    return (
        <Panel title={t(`people.${name}.title`)} note={String(people.length)}>
            {people.map((person) => (
                <Person key={person.id} person={person} />
            ))}
            {people.length === 0 && (
                <Text variant="small" tone="muted">
                    {t(`people.${name}.empty`)}
                </Text>
            )}
        </Panel>
    );
}

/** The reader's own page, and those whom they follow or have blocked. */
export default function PeopleScreen() {
    const { t } = useTranslation("community");
    const { profile } = useAccount();
    return (
        <Page title={t("people.title")} actions={null}>
            {profile && (
                <Panel>
                    <AuthorRow person={profile} subtitle={t("people.own")} />
                </Panel>
            )}
            <QueryView query={useQuery(peopleQuery)}>
                {({ following, blocked }) => (
                    <>
                        <Group name="following" people={following} Person={AuthorRow} />
                        <Group name="blocked" people={blocked} Person={BlockedRow} />
                    </>
                )}
            </QueryView>
        </Page>
    );
}
