package parentlink_test

import (
	"net/http"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"buvard/server/internal/apitypes"
	"buvard/server/internal/servertest"
)

func createLink(student *servertest.Client) apitypes.ParentLink {
	return servertest.Decode[apitypes.ParentLink](student.Post("/parent-links", nil), http.StatusCreated)
}

func listLinks(student *servertest.Client) []apitypes.ParentLink {
	return servertest.Decode[apitypes.ParentLinkList](student.Get("/parent-links"), http.StatusOK).Links
}

func redeemCode(parent *servertest.Client, code string) *servertest.Response {
	return parent.Post("/parent-links/redeem", servertest.Object{"code": code})
}

func linkParent(student, parent *servertest.Client) apitypes.LinkedStudent {
	return servertest.Decode[apitypes.LinkedStudent](redeemCode(parent, createLink(student).Code.MustGet()), http.StatusOK)
}

func listStudents(parent *servertest.Client) []apitypes.LinkedStudent {
	return servertest.Decode[apitypes.LinkedStudentList](parent.Get("/linked-students"), http.StatusOK).Students
}

func mailLink(student *servertest.Client, link apitypes.ParentLink) *servertest.Response {
	return student.Post("/parent-links/"+link.ID.String()+"/mail", servertest.Object{"email": "parent@family.test"})
}

func TestCodeHasEightCharactersWithoutLookAlikes(t *testing.T) {
	t.Parallel()
	student := servertest.Start(t).CreateStudent()

	for range 6 {
		code := createLink(student).Code.MustGet()
		assert.Regexp(t, `^[A-Z0-9]{8}$`, code)
		assert.NotRegexp(t, `[0O1IL2Z5S8B]`, code)
	}
}

func TestCodeMayBeTypedInLowerCaseWithSeparators(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	code := strings.ToLower(createLink(server.CreateStudent()).Code.MustGet())

	redeemCode(server.CreateParent(), " "+code[:4]+"-"+code[4:]+"\u00a0").RequireStatus(http.StatusOK)
}

func TestStudentSeesTheLinkedParentInsteadOfTheCode(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	student, parent := server.CreateStudent(), server.CreateParent()

	linkParent(student, parent)

	links := listLinks(student)
	require.Len(t, links, 1)
	assert.Equal(t, parent.Profile.DisplayName, links[0].ParentName.MustGet())
	assert.True(t, links[0].Code.IsNull())
}

func TestEitherSideEndsALink(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	student, parent := server.CreateStudent(), server.CreateParent()

	for _, side := range []*servertest.Client{student, parent} {
		side.Delete("/parent-links/" + linkParent(student, parent).LinkID.String()).RequireStatus(http.StatusNoContent)

		assert.Empty(t, listStudents(parent))
		assert.Empty(t, listLinks(student))
	}
}

func TestUnknownUsedRevokedAndExpiredCodesGetTheSameReply(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	student, parent := server.CreateStudent(), server.CreateParent()
	expired := createLink(student)
	server.Clock.Advance(48 * time.Hour)
	used, revoked := createLink(student), createLink(student)
	redeemCode(server.CreateParent(), used.Code.MustGet()).RequireStatus(http.StatusOK)
	student.Delete("/parent-links/" + revoked.ID.String()).RequireStatus(http.StatusNoContent)

	unknown := redeemCode(parent, "UNKNOWN0")

	unknown.RequireError(http.StatusUnprocessableEntity, "parent_code_invalid")
	for _, link := range []apitypes.ParentLink{used, revoked, expired} {
		assert.Equal(t, string(unknown.Body), string(redeemCode(parent, link.Code.MustGet()).Body))
	}
}

func TestCodeRedeemedInItsLastSecondMakesALastingLink(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	student, parent := server.CreateStudent(), server.CreateParent()
	code := createLink(student).Code.MustGet()
	createLink(student)
	server.Clock.Advance(48*time.Hour - time.Second)
	redeemCode(parent, code).RequireStatus(http.StatusOK)

	server.Clock.Advance(90 * 24 * time.Hour)
	server.RunCronTask("delete_ended_parent_links")

	assert.Len(t, listStudents(parent), 1)
	assert.Equal(t, 1, server.CountRows("parent_links", "true"))
}

func TestOfTwoParentsRedeemingAtOnceExactlyOneIsLinked(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)

	for range 10 {
		code := createLink(server.CreateStudent()).Code.MustGet()
		parents := []*servertest.Client{server.CreateParent(), server.CreateParent()}
		statuses := make([]int, len(parents))
		var group sync.WaitGroup
		for index, parent := range parents {
			group.Go(func() { statuses[index] = redeemCode(parent, code).Status })
		}
		group.Wait()

		assert.ElementsMatch(t, []int{http.StatusOK, http.StatusUnprocessableEntity}, statuses)
		assert.Len(t, append(listStudents(parents[0]), listStudents(parents[1])...), 1)
	}
}

func TestGuessingCodesIsLimited(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	parent := server.CreateParent()
	for range 10 {
		redeemCode(parent, "UNKNOWN0").RequireStatus(http.StatusUnprocessableEntity)
	}

	redeemCode(parent, createLink(server.CreateStudent()).Code.MustGet()).RequireError(http.StatusTooManyRequests, "rate_limited")
}

func TestTwoParentsFollowTwoChildren(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	children := []*servertest.Client{server.CreateStudent(), server.CreateStudent()}

	for _, parent := range []*servertest.Client{server.CreateParent(), server.CreateParent()} {
		linked := []apitypes.LinkedStudent{linkParent(children[0], parent), linkParent(children[1], parent)}
		assert.ElementsMatch(t, linked, listStudents(parent))
	}
}

func TestSecondCodeOfOneStudentDoesNotListThemTwice(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	student, parent := server.CreateStudent(), server.CreateParent()

	linkParent(student, parent)
	linkParent(student, parent)

	assert.Len(t, listStudents(parent), 1)
}

func TestStudentHasAtMostSixActiveLinks(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	student := server.CreateStudent()
	for range 6 {
		createLink(student)
	}

	student.Post("/parent-links", nil).RequireError(http.StatusConflict, "limit_reached")
	server.Clock.Advance(48 * time.Hour)
	student.Post("/parent-links", nil).RequireStatus(http.StatusCreated)
}

func TestDeletionRequestOfEitherSideEndsTheLinkAtOnce(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	student, parent := server.CreateStudent(), server.CreateParent()
	leavingStudent, leavingParent := server.CreateStudent(), server.CreateParent()
	linkParent(leavingStudent, parent)
	linkParent(student, leavingParent)

	for _, leaving := range []*servertest.Client{leavingStudent, leavingParent} {
		leaving.Post("/me/deletion", servertest.Object{"password": servertest.Password}).RequireStatus(http.StatusNoContent)
	}

	assert.Empty(t, listStudents(parent))
	assert.Empty(t, listLinks(student))
}

func TestCodeIsMailedAndTheAddressIsNotKept(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	student := server.CreateStudent()
	link := createLink(student)

	mailLink(student, link).RequireStatus(http.StatusAccepted)
	server.WaitForJobs()

	messages := server.Mailbox.ListMessages()
	require.Len(t, messages, 1)
	assert.Equal(t, "parent@family.test", messages[0].To)
	assert.Contains(t, messages[0].Body, link.Code.MustGet())
	assert.Contains(t, messages[0].Body, "13/01/2027 à 10:00")
	assert.Zero(t, server.CountRows("parent_link_mails", "true"))
}

func TestExpiredCodeIsNotMailed(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	student := server.CreateStudent()
	link := createLink(student)
	server.Clock.Advance(48 * time.Hour)

	mailLink(student, link).RequireError(http.StatusUnprocessableEntity, "parent_code_invalid")
}

func TestStudentSendsAtMostTenMailsADay(t *testing.T) {
	t.Parallel()
	student := servertest.Start(t).CreateStudent()
	link := createLink(student)
	for range 10 {
		mailLink(student, link).RequireStatus(http.StatusAccepted)
	}

	mailLink(student, link).RequireError(http.StatusTooManyRequests, "rate_limited")
}
